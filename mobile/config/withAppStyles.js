const path = require('node:path');
const { withNativeWind } = require('nativewind/metro');

/** Adds the app's NativeWind set-up to a Metro configuration. */
module.exports = function withAppStyles(metroConfig) {
  return withNativeWind(metroConfig, {
    input: path.join(__dirname, '../global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
