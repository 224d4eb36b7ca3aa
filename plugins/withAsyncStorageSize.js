const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const ANDROID_DATABASE_SIZE_MB = 64;

/** Raises AsyncStorage's 6 MB limit on Android, which a large catalog would exceed. */
function withAsyncStorageSize(config) {
  return withGradleProperties(config, gradleConfig => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_DATABASE_SIZE_MB)
    );
    return gradleConfig;
  });
}

module.exports = withAsyncStorageSize;
module.exports.ANDROID_DATABASE_SIZE_MB = ANDROID_DATABASE_SIZE_MB;
