<!-- The gift tag with its eyelet and heart cut out, for the status bar, which draws only its shape. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFFFF"
    android:fillType="evenOdd"
    android:pathData="M13.2,1H21A2,2 0,0 1,23 3V10.8A2,2 0,0 1,22.4 12.2L12.2,22.4A2,2 0,0 1,9.4 22.4L1.6,14.6A2,2 0,0 1,1.6 11.8L11.8,1.6A2,2 0,0 1,13.2 1Z M18.6,3.7A1.7,1.7 0,1 0,18.6 7.1A1.7,1.7 0,1 0,18.6 3.7Z M11.6,17.4L7.7,13.4A2.6,2.6 0,0 1,11.6 10A2.6,2.6 0,0 1,15.5 13.4Z" />
</vector>
