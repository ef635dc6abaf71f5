const {
  withEntitlementsPlist,
  withGradleProperties,
} = require('expo/config-plugins');

const mapKey = process.env.GOOGLE_MAPS_API_KEY;

const inter = Object.entries({
  400: 'Regular',
  600: 'SemiBold',
  700: 'Bold',
}).map(([weight, name]) => ({
  weight: Number(weight),
  path: require.resolve(
    `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
  ),
}));

/** Android's default of 6 MB could fill with saved reads, and block the queue. */
const withRoomToStore = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== key),
      { type: 'property', key, value: '200' },
    ];
    return gradle;
  });

/** Reminders are local, and a free Apple ID cannot sign an app that asks for push. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** Adds to app.json what depends on the machine that builds the app. */
module.exports = ({ config }) => ({
  ...config,
  plugins: [
    // The plugin listed first has the last word on a file.
    withoutPush,
    withRoomToStore,
    ...config.plugins,
    [
      'expo-font',
      {
        ios: { fonts: inter.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: inter }] },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
  ],
  extra: { hasMapKey: Boolean(mapKey) },
});
