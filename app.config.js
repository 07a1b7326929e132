const fs = require('node:fs/promises');
const path = require('node:path');
const { withAppDelegate, withDangerousMod } = require('expo/config-plugins');

const BRAND_COLOR = '#05264A';
const ICON_COLOR = '#2164B6';
const LOCATION_PROMPTS = {
  en: 'Kaamkaaj reads your location when you punch, to check that you are at your workplace, and when you set an office on the map.',
  hi: 'कामकाज हाज़िरी लगाते समय यह देखने के लिए कि आप काम की जगह पर हैं, और नक्शे पर ऑफ़िस चुनते समय आपकी लोकेशन लेता है।',
};
// expo-location links Core Motion, and App Store Connect rejects such a binary without this text.
const MOTION_PROMPTS = {
  en: 'Kaamkaaj does not read your motion or fitness activity.',
  hi: 'कामकाज आपके चलने-फिरने या फ़िटनेस की जानकारी नहीं लेता।',
};

const getIosPrompts = (language) => ({
  NSLocationWhenInUseUsageDescription: LOCATION_PROMPTS[language],
  NSMotionUsageDescription: MOTION_PROMPTS[language],
});

const LAUNCH_STATEMENT = 'let delegate = ReactNativeDelegate()';
const BACKUP_EXCLUSION = `var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documentsUrl.setResourceValues(backupValues)`;

/** Excludes the Documents directory, where MMKV keeps the punch queue and Home, from iOS backups. */
const withoutIosBackup = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(BACKUP_EXCLUSION)) return modConfig;
    if (!contents.includes(LAUNCH_STATEMENT)) throw new Error(`AppDelegate lacks "${LAUNCH_STATEMENT}"`);
    modConfig.modResults.contents = contents.replace(LAUNCH_STATEMENT, `${BACKUP_EXCLUSION}\n\n    $&`);
    return modConfig;
  });

/** Adds the `notification_icon` drawable that notifee shows in Android's status bar. */
const withNotificationIcon = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
      await fs.cp(
        path.join(__dirname, 'assets/notification-icon.png'),
        path.join(resourceDirectory, 'drawable-xxxhdpi/notification_icon.png'),
      );
      return modConfig;
    },
  ]);

/** @returns {import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  // Relative to the project root, because dev/ is a second project root with the same configuration.
  const resolveAsset = (name) => `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const applicationId = process.env.APPLICATION_ID ?? 'app.kaamkaaj';

  return {
    name: 'Kaamkaaj',
    slug: 'kaamkaaj',
    scheme: 'kaamkaaj',
    version: require('./package.json').version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    locales: {
      en: { ios: getIosPrompts('en') },
      hi: {
        ios: { CFBundleDisplayName: 'कामकाज', ...getIosPrompts('hi') },
        android: { app_name: 'कामकाज' },
      },
    },
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: applicationId,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        monochromeImage: resolveAsset('adaptive-icon-monochrome.png'),
        backgroundColor: ICON_COLOR,
      },
      permissions: ['android.permission.POST_NOTIFICATIONS'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        // notifee declares these for features that the app does not use.
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.ACCESS_NOTIFICATION_POLICY',
      ],
    },
    web: { favicon: resolveAsset('favicon.png'), themeColor: BRAND_COLOR, output: 'single' },
    extra: { hasAndroidMapKey: Boolean(googleMapsApiKey) },
    plugins: [
      withNotificationIcon,
      withoutIosBackup,
      [
        'expo-splash-screen',
        { image: resolveAsset('splash-icon.png'), imageWidth: 160, backgroundColor: BRAND_COLOR },
      ],
      ['expo-localization', { supportedLocales: ['en', 'hi'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PROMPTS.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: MOTION_PROMPTS.en,
        },
      ],
      // Android 12 can ignore allowBackup in a transfer to a new phone. These rules leave out the token and MMKV.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
      [
        'expo-build-properties',
        // notifee ships its Android library as a local Maven repository.
        {
          android: {
            extraMavenRepos: [path.join(__dirname, 'node_modules/@notifee/react-native/android/libs')],
          },
        },
      ],
    ],
  };
};
