<resources>
    <color name="background">#0F171E</color>
    <color name="primary">#7DB8FF</color>
</resources>
