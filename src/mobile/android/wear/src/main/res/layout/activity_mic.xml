<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:gravity="center"
    android:orientation="vertical"
    android:paddingHorizontal="32dp">

    <ImageButton
        android:id="@+id/mic_toggle"
        android:layout_width="80dp"
        android:layout_height="80dp"
        android:background="@drawable/toggle_background"
        android:contentDescription="@string/action_start"
        android:padding="20dp"
        android:scaleType="fitCenter"
        android:src="@drawable/ic_mic" />

    <ProgressBar
        android:id="@+id/level_meter"
        style="?android:attr/progressBarStyleHorizontal"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginVertical="4dp"
        android:contentDescription="@string/voice_level"
        android:progressTint="@color/meter" />

    <TextView
        android:id="@+id/status_label"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center_horizontal"
        android:lines="2"
        android:textColor="@android:color/white"
        android:textSize="14sp" />
</LinearLayout>
