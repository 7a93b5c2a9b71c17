<?xml version="1.0" encoding="utf-8"?>
<!-- The check mark is a cut-out, so the drawable also serves as the monochrome icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.6"
        android:scaleY="0.6"
        android:translateX="25.2"
        android:translateY="25.2">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M24,14h26a34,34 0 0 1 0,68H24a8,8 0 0 1 -8,-8V57a9,9 0 0 0 0,-18V22a8,8 0 0 1 8,-8z M35.17,51.83a4,4 0 0 1 5.66,-5.66L46.85,52.19L62.03,35.32a4,4 0 0 1 5.94,5.36L49.97,60.68a4,4 0 0 1 -5.8,0.15z" />
    </group>
</vector>
