const { withAppSettings } = require("@dawnwatch/mobile/config/metro-settings");
const { getDefaultConfig } = require("expo/metro-config");

module.exports = withAppSettings(getDefaultConfig(__dirname));
