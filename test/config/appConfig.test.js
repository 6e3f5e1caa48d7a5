// What a native build would get, as Expo works it out from the app's config and its plugins.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { test } from "node:test";
import { LANGUAGES } from "@oranota/domain";
import sharp from "sharp";
import completeConfig from "../../app/app.config.js";

const APP = path.join(import.meta.dirname, "../../app");
const EXPO = createRequire(import.meta.url).resolve("expo/bin/cli");

const config = JSON.parse(
  execFileSync(process.execPath, [EXPO, "config", "--type", "introspect", "--json"], {
    cwd: APP,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      SERVER_ADDRESS: "https://Reports.example.org/",
    },
  }),
);
const { infoPlist } = config.ios;
const USAGES = ["Camera", "LocationWhenInUse", "Microphone", "Motion", "PhotoLibrary"].map(
  (name) => `NS${name}UsageDescription`,
);

test("the build's server address reaches the app, and must be https", (t) => {
  assert.equal(config.extra.serverAddress, "https://reports.example.org");
  t.after(() => delete process.env.SERVER_ADDRESS);
  for (const wrong of ["http://example.org", "example.org", "https://example.org/app"]) {
    process.env.SERVER_ADDRESS = wrong;
    assert.throws(() => completeConfig({ config }), /must be an https address/);
  }
});

test("iOS explains each permission in the app's own words, in every language", () => {
  const asked = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(asked.sort(), USAGES);
  assert.deepEqual(infoPlist.CFBundleLocalizations, LANGUAGES);
  for (const key of USAGES) {
    assert.equal(infoPlist[key], config.locales.en.ios[key]);
    const texts = LANGUAGES.map((language) => config.locales[language].ios[key]);
    assert.equal(new Set(texts).size, LANGUAGES.length);
    // Expo writes them between quotes, unescaped.
    for (const text of texts) assert.match(text, /^[^"\\]+$/);
  }
  for (const locale of Object.values(config.locales))
    assert.deepEqual(Object.keys(locale), ["ios"]);
});

test("Android may record, and neither system does more in the background than send", () => {
  assert.deepEqual(
    config.android.permissions.map((name) => name.replace("android.permission.", "")).sort(),
    [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "WRITE_EXTERNAL_STORAGE",
    ],
  );
  assert.deepEqual(config.android.blockedPermissions, ["android.permission.SYSTEM_ALERT_WINDOW"]);
  // With `microphonePermission: false`, this plugin would take the microphone from the whole app.
  assert(config.plugins.includes("expo-image-picker"));
  assert.deepEqual(infoPlist.UIBackgroundModes, ["fetch", "processing"]);
});

test("the ids under which phones keep their reports, and the scheme of links, stay", () => {
  assert.equal(config.ios.bundleIdentifier, "app.oranota");
  assert.equal(config.android.package, "app.oranota");
  assert(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes("oranota"));
});

test("the pictures have the sizes and the transparency that the stores ask for", async () => {
  async function shapeOf(file) {
    const { width, height, hasAlpha } = await sharp(path.join(APP, file)).metadata();
    return [width, height, hasAlpha];
  }
  const [, splash] = config.plugins.find(([name]) => name === "expo-splash-screen");
  assert.deepEqual(await shapeOf(config.icon), [1024, 1024, false]);
  assert.deepEqual(await shapeOf(config.android.adaptiveIcon.foregroundImage), [1024, 1024, true]);
  assert.deepEqual(await shapeOf(splash.image), [512, 512, true]);
});
