const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage on Android stops at 6 MB unless told otherwise, which a few years of logs pass. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
