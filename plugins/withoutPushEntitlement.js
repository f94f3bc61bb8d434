const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications and expo-widgets both add the push entitlement, which local reminders do not
 * need. Mods run in reverse order, so app.json must list this plugin before those two.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
