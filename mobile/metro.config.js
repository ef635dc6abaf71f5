const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.maxWorkers = availableParallelism();
config.resolver.assetExts.push('woff2');

// The same icons as plain SVG, which a browser draws at a fraction of the cost.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    platform === 'web'
      ? name.replace(/^lucide-react-native\//, 'lucide-react/')
      : name,
    platform,
  );

// A module runs when it is first used, so start-up runs only what it shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
