const { getDefaultConfig } = require("expo/metro-config");
const { withAppSettings } = require("./config/metro-settings");

module.exports = withAppSettings(getDefaultConfig(__dirname));
