<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/page" />
    <foreground android:drawable="@drawable/ticket" />
    <monochrome android:drawable="@drawable/ticket" />
</adaptive-icon>
