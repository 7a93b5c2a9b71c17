<resources>
    <color name="brand">#0A4F9A</color>
    <color name="background">#F4F7FA</color>
    <color name="primary">#0B5CB8</color>
</resources>
