<resources>
    <color name="page">#0A0A0A</color>
    <color name="gold">#FFB224</color>
</resources>
