const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

function withRulesResource(config) {
  return withDangerousMod(config, [
    'android',
    async androidConfig => {
      const { platformProjectRoot } = androidConfig.modRequest;
      await cp(
        path.join(__dirname, `${RESOURCE_NAME}.xml`),
        path.join(platformProjectRoot, 'app/src/main/res/xml', `${RESOURCE_NAME}.xml`)
      );
      return androidConfig;
    },
  ]);
}

/** Disables device-to-device transfer, which `allowBackup: false` leaves on since Android 12. */
function withoutDeviceTransfer(config) {
  return withAndroidManifest(withRulesResource(config), manifestConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });
}

module.exports = withoutDeviceTransfer;
