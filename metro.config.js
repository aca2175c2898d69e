const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In a browser, expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');

// DAYMASON_APP=dev/Preview builds the same app on other services. A release leaves it unset.
const { DAYMASON_APP } = process.env;
if (DAYMASON_APP) {
  const entry = path.join(__dirname, 'index.ts');
  config.resolver.resolveRequest = (context, name, platform) => {
    const isApp = context.originModulePath === entry && name === './App';
    return context.resolveRequest(context, isApp ? `./${DAYMASON_APP}` : name, platform);
  };
}

module.exports = config;
