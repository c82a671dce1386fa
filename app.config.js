const GROUND = '#0E1528';
const APP_ID = process.env.APP_ID ?? 'com.example.basketballranking';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

export default {
  name: 'Basketball Ranking',
  slug: 'basketball-ranking',
  scheme: 'basketballranking',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single', themeColor: GROUND },
  extra: { hasAndroidMapsKey: Boolean(mapsKey) },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-font',
    'expo-localization',
    'expo-status-bar',
    'expo-video',
    ['expo-splash-screen', { backgroundColor: GROUND }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    [
      'expo-location',
      { locationWhenInUsePermission: 'Your rough position finds players and rankings near you.' },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Pick a profile photo or a highlight to post.',
        cameraPermission: 'Record a highlight to post.',
        microphonePermission: 'Record the sound of a highlight.',
      },
    ],
  ],
};
