const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for the push entitlement by itself. Our notices are local, and need none. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** API_URL fixes the phone app's server. The web app always talks to the one that served it. */
module.exports = ({ config }) =>
  withoutPush({ ...config, extra: { ...config.extra, apiUrl: process.env.API_URL } });
