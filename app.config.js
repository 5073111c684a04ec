const APP_ID = 'app.outlap';
const BRAND_COLOR = '#2563eb';
const PIN_PATTERN = /^[A-Za-z0-9+/]{43}=$/;

/** This config builds the release app, which talks to its API only over pinned HTTPS. */
function readApiSettings() {
  const apiUrl = (process.env.OUTLAP_API_URL ?? '').replace(/\/$/, '');
  const apiPins = [...new Set((process.env.OUTLAP_API_PINS ?? '').split(/[\s,]+/).filter(Boolean))];
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`OUTLAP_API_URL must be an https:// address, but is "${apiUrl}".`);
  }
  if (apiPins.length < 2 || !apiPins.every((pin) => PIN_PATTERN.test(pin))) {
    throw new Error(
      'OUTLAP_API_PINS must list two or more different base64 SHA-256 public key hashes: the current key and a backup.',
    );
  }
  return { apiUrl, apiPins };
}

module.exports = () => {
  const apiSettings = readApiSettings();
  return {
    name: 'Outlap',
    slug: 'outlap',
    version: '1.2.0',
    scheme: 'outlap',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      associatedDomains: [`webcredentials:${new URL(apiSettings.apiUrl).hostname}`],
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      // Without it, Android may deliver a grid time reminder late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      adaptiveIcon: {
        foregroundImage: './assets/mark.png',
        monochromeImage: './assets/mark.png',
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      ['./plugins/withCacheSize', { sizeMb: 1024 }],
      // The network inspector of development builds interferes with pinning on iOS.
      ['expo-build-properties', { ios: { networkInspector: false } }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Outlap uploads the photos and videos that you pick to your team.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-notifications', { icon: './assets/mark.png', color: BRAND_COLOR }],
      // Its backup rules also keep the cache out of Android's device-to-device transfer.
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
      ],
      '@react-native-community/datetimepicker',
    ],
    extra: apiSettings,
  };
};
