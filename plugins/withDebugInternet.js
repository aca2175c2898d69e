const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const INTERNET = 'android.permission.INTERNET';

/** app.json blocks the network for every Android build. Debug builds get it back, to reach Metro. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const variant of ['debug', 'debugOptimized']) {
        const file = path.join(
          mod.modRequest.platformProjectRoot,
          'app/src',
          variant,
          'AndroidManifest.xml',
        );
        const { manifest } = await readAndroidManifestAsync(file);
        manifest['uses-permission'] = [
          ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== INTERNET),
          { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
        ];
        await writeAndroidManifestAsync(file, { manifest });
      }
      return mod;
    },
  ]);
