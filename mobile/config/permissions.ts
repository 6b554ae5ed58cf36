import type { ExpoConfig } from 'expo/config';

export type Plugins = NonNullable<ExpoConfig['plugins']>;

const CAMERA_PURPOSE = 'Ambo uses the camera to scan the QR code of a group or a friend.';

/** `false` removes a permission that the plugin would otherwise declare. */
export const PERMISSION_PLUGINS: Plugins = [
  [
    'expo-camera',
    { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: 'Ambo uses the photo you choose as your group’s picture.',
      cameraPermission: CAMERA_PURPOSE,
      microphonePermission: false,
    },
  ],
  [
    'expo-calendar',
    {
      calendarPermission: 'Ambo adds the group events you choose to your calendar.',
      remindersPermission: false,
    },
  ],
];

/** Libraries declare these. The system's photo picker and calendar form need none of them. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_CALENDAR',
  'android.permission.WRITE_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];
