<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide's book-open-check (ISC licence), inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="18" android:translateY="18">
        <path
            android:pathData="M12 5v16 M16 12l2 2 4-4 M22 6V5a2 2 0 0 0-1.999-2L16 3.002A5 5 0 0 0 12 5a5 5 0 0 0-4-2H4a2 2 0 0 0-2 2v12a2 2 0 0 0 1.999 2H8a5 5 0 0 1 4 2 5 5 0 0 1 4-2h4.001A2 2 0 0 0 22 17v-1.344"
            android:strokeColor="@color/gold"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.8" />
    </group>
</vector>
