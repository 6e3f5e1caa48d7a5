const { expo } = require("@oranota/app/app.json");

// The rest only matters to a native build, and names files by their place in app/.
const { name, slug, version, scheme, userInterfaceStyle } = expo;

module.exports = { name, slug, version, scheme, userInterfaceStyle };
