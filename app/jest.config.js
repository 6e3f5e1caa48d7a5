const { readdirSync } = require("node:fs");
const path = require("node:path");

const phone = (...parts) => path.join(__dirname, "../test/phone", ...parts);

// A file in doubles/ stands in for the package of its name.
const doubles = readdirSync(phone("doubles"), { recursive: true })
  .filter((file) => file.endsWith(".js"))
  .map((file) => [`^${file.slice(0, -3).replace(path.sep, "/")}$`, phone("doubles", file)]);

const UNCOMPILED = "@?react-native|@?expo|@react-navigation|standard-navigation|immer|react-redux";

function project(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ["<rootDir>/**/*.test.js"],
    testEnvironment: phone("environment.js"),
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [phone("setup.js")],
    moduleNameMapper: {
      ...Object.fromEntries(doubles),
      // Its CommonJS build, which saves compiling it.
      "^mediabunny$": require.resolve("mediabunny"),
      ...preset.moduleNameMapper,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED})`,
      "/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/",
      "/test/(support/|phone/environment)",
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(project),
  // Left to itself, Jest would use only one of two cores.
  maxWorkers: 2,
  testTimeout: 120_000,
};
