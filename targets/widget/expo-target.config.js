const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'TawnyWidgets',
  displayName: 'Tawny',
  bundleIdentifier: '.widgets',
  // Controls need iOS 18.
  deploymentTarget: '18.0',
  // Without an `entitlements` key the target gets no App Group, and no warning says so.
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
