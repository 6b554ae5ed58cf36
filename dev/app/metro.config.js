const { getDefaultConfig } = require('expo/metro-config');
const withAppStyles = require('../../mobile/config/withAppStyles');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
// obscenity's ES module entry needs Node's default-import interop. Phones get its CommonJS entry too.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'obscenity' ? { ...context, isESMImport: false } : context,
    moduleName,
    platform,
  );

module.exports = withAppStyles(config);
