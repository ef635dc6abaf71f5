module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where a lazy screen's import() must become a require.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
