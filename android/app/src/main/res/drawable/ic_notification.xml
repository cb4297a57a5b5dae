<!-- Written by scripts/drawIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-30" android:translateY="-30">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M42,33 h24 a4,4 0 0 1 4,4 v39 l-8,-5 l-8,5 l-8,-5 l-8,5 v-39 a4,4 0 0 1 4,-4 z M46,43 h16 a2,2 0 0 1 0,4 h-16 a2,2 0 0 1 0,-4 z M46,53 h9 a2,2 0 0 1 0,4 h-9 a2,2 0 0 1 0,-4 z" />
    </group>
</vector>
