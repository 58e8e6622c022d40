const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

/**
 * expo-notifications prepares both platforms for push. Our notices are local, so Firebase stays
 * asleep and the app asks for no push entitlement.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLocalNoticesOnly(config) {
  const withoutFirebase = withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    for (const name of FIREBASE_SWITCHES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return android;
  });
  return withEntitlementsPlist(withoutFirebase, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });
};
