const fs = require("node:fs");
const path = require("node:path");

/** Takes iOS's permission texts from every locales/<language>/permissions.json. */
function withPermissionTexts(config) {
  const root = config._internal.projectRoot;
  const locales = Object.fromEntries(
    fs
      .readdirSync(path.join(root, "locales"))
      .map((language) => [language, `locales/${language}/permissions.json`])
      .filter(([, file]) => fs.existsSync(path.join(root, file))),
  );
  const english = require(path.join(root, locales.en)).ios;
  return {
    ...config,
    locales,
    ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...english } },
  };
}

module.exports = withPermissionTexts;
