// Adds to Expo's export the service worker that starts it offline, and compressed copies to serve.
import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { generateSW } from "workbox-build";

const root = path.join(import.meta.dirname, "dist");

const { warnings } = await generateSW({
  swDest: path.join(root, "sw.js"),
  globDirectory: root,
  globPatterns: ["**/*"],
  // Paper brings an icon font of its own, which the app never shows.
  globIgnores: ["metadata.json", "**/MaterialCommunityIcons.*"],
  maximumFileSizeToCacheInBytes: 20_000_000,
  // These have their content's hash in their name, so what the page has loaded is not fetched again.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  navigateFallback: "index.html",
  navigateFallbackAllowlist: [/^\/($|\?|app\b)/],
  // A new version waits to be asked for, so a page that is open keeps the chunks of its own.
  skipWaiting: false,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  mode: "production",
  sourcemap: false,
});
// A file left out would be missed only by somebody with no network.
if (warnings.length > 0) throw new Error(warnings.join("\n"));

async function compress(file) {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const files = await readdir(root, { recursive: true });
await Promise.all(
  files
    .filter((file) => /\.(js|wasm|ttf|html)$/.test(file))
    .map((file) => compress(path.join(root, file))),
);
