const { version } = require('./package.json');

const APPLICATION_ID = 'uk.seatledger.app';
const BRAND_YELLOW = '#FFDE1A';

const createCollectedData = (type, isLinked) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: isLinked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const createAccessedApi = (category, reasons) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

module.exports = {
  name: 'Seat Ledger',
  slug: 'seat-ledger',
  description: 'MP spending lookup',
  version,
  scheme: 'seatledger',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Restore reads finished consumables from the purchase history (iOS 18 and later).
      SKIncludeConsumableInAppPurchaseHistory: true,
      // The share sheet offers "Save Image" only with this key.
      NSPhotoLibraryAddUsageDescription: 'Save the graphic you exported to your photos.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      // Purchases and exported files, with any logo, are stored against the install id.
      NSPrivacyCollectedDataTypes: [
        createCollectedData('DeviceID', true),
        createCollectedData('PurchaseHistory', true),
        createCollectedData('PhotosorVideos', true),
        createCollectedData('CrashData', false),
      ],
      // The reasons that React Native and the installed modules declare in their own manifests.
      NSPrivacyAccessedAPITypes: [
        createAccessedApi('UserDefaults', ['CA92.1']),
        createAccessedApi('FileTimestamp', ['C617.1', '0A2A.1', '3B52.1']),
        createAccessedApi('DiskSpace', ['E174.1', '85F4.1']),
        createAccessedApi('SystemBootTime', ['35F9.1']),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_YELLOW,
    },
    // Libraries and the template request these. The system photo and directory pickers need none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-iap',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a logo to put on your graphic.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: BRAND_YELLOW,
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0F1318' },
      },
    ],
  ],
};
