import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const APP_ID = 'app.numberpaw';
const BRAND_COLOR = '#00BCD4';
/** AsyncStorage on Android holds 6 MB by default; years of a family's history need more. */
const ANDROID_STORAGE_LIMIT_MB = 200;

const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.gms.permission.AD_ID',
];

const ACCESSED_API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

/** Collected only after a parent signs in, and only to sync. */
const COLLECTED_DATA_TYPES = ['UserID', 'EmailAddress', 'Name', 'GameplayContent'];

const appleClientId = process.env.EXPO_PUBLIC_APPLE_CLIENT_ID;
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

function listSignInPlugins(): NonNullable<ExpoConfig['plugins']> {
  const plugins: ExpoConfig['plugins'] = [];
  if (appleClientId) plugins.push('expo-apple-authentication');
  if (googleIosClientId) {
    const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
    plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }
  return plugins;
}

const config: ExpoConfig = {
  name: 'Numberpaw',
  slug: 'numberpaw',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/app/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    requireFullScreen: true,
    usesAppleSignIn: Boolean(appleClientId),
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: { foregroundImage: './src/assets/app/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    'expo-font',
    'expo-image',
    [
      'expo-splash-screen',
      {
        image: './src/assets/app/splash.png',
        imageWidth: 220,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#0F172A' },
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ...listSignInPlugins(),
  ],
};

export default withGradleProperties(config, (gradleConfig) => {
  const key = 'AsyncStorage_db_size_in_MB';
  const otherProperties = gradleConfig.modResults.filter(
    (entry) => entry.type !== 'property' || entry.key !== key,
  );
  gradleConfig.modResults = [
    ...otherProperties,
    { type: 'property', key, value: String(ANDROID_STORAGE_LIMIT_MB) },
  ];
  return gradleConfig;
});
