const DOWNLOAD_START_MS = 60_000;

export default {
  async share({ bytes, name }) {
    // Never the file's own type: opened from this address, an HTML file would run as the app.
    const href = URL.createObjectURL(new Blob([bytes], { type: "application/octet-stream" }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
};
