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

/** Adds to app.json what depends on the machine that builds the app. */
module.exports = ({ config }) => ({
  ...config,
  plugins: [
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
