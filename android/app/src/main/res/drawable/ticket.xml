<!-- The path is that of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/gold"
        android:fillType="evenOdd"
        android:pathData="M28 36h52v12h-4v12h4v12H28V60h4V48h-4zM40 44v20h4v-8h8v-4h-8v-4h12v-4zM64 40v4h4v-4zM64 48v4h4v-4zM64 56v4h4v-4zM64 64v4h4v-4z" />
</vector>
