const { withAndroidManifest } = require('expo/config-plugins');

const MAIL_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'mailto' } }],
};

/**
 * Since Android 11, `canOpenURL` returns false for a scheme that `<queries>` omits.
 * This replaces the template's query for https, a scheme that the app never opens.
 */
module.exports = function withAndroidMailQuery(config) {
  return withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest.queries = [{ intent: [MAIL_INTENT] }];
    return modConfig;
  });
};
