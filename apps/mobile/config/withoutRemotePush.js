const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Takes back the push entitlement that expo-notifications adds. Every notification here is local,
 * and with it the app could only be signed with a profile that has push turned on.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
