// Completes app.json with the build's settings and the texts of the system's permission dialogs.
const permissionTexts = require("./permissionTexts.json");

function serverAddress(setting) {
  if (!setting) return "";
  const url = URL.canParse(setting) && new URL(setting);
  if (url.protocol !== "https:" || url.pathname !== "/")
    throw new Error("SERVER_ADDRESS must be an https address with no path.");
  return url.origin;
}

module.exports = ({ config }) => ({
  ...config,
  extra: { serverAddress: serverAddress(process.env.SERVER_ADDRESS) },
  ios: { ...config.ios, infoPlist: { ...permissionTexts.en } },
  // Keys outside "ios" would go to Android as well, and fail its release lint.
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, ios]) => [language, { ios }]),
  ),
});
