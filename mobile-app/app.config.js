// A scheme that builds the app gives it its own identity and keys through these variables.
const {
  APP_ID = 'org.example.beneficiary',
  // Public, so that the app's own code knows whether it was built with a map.
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: androidMapsKey,
  EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: iosMapsKey,
} = process.env;

module.exports = {
  name: 'Beneficiary',
  slug: 'beneficiary',
  version: require('./package.json').version,
  scheme: 'beneficiary',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { pt: './i18n/permissions.pt.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#7c3aed' },
    // A backup would copy health data off the phone.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: up to Android 9, the picker will not open the camera without it.
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'pt'] }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Face ID unlocks your saved refunds when you are offline.' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera photographs your invoices for a refund request.',
        photosPermission: 'Photos that you choose are attached to your refund request.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location finds the providers nearest to you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey }],
  ],
};
