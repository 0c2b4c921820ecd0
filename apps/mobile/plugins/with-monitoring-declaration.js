const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Google Play requires this declaration from an app that lets an employer see its staff's location. */
module.exports = function withMonitoringDeclaration(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, 'isMonitoringTool', 'enterprise_management');
    return manifestConfig;
  });
};
