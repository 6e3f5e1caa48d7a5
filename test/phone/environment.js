// Runs outside Jest's sandbox. It takes away what Hermes lacks, and hands in what needs real Node.
import { TestEnvironment } from "jest-environment-node";
import sqlite from "node-sqlite3-wasm";
import sharp from "sharp";
import { scratchFolder } from "../support/folders.js";
import * as pictures from "../support/pictures.js";

const NOT_IN_HERMES = [
  "crypto",
  "FinalizationRegistry",
  "WebAssembly",
  "SharedArrayBuffer",
  "Intl.DisplayNames",
  "Intl.ListFormat",
  "Intl.Locale",
  "Intl.PluralRules",
  "Intl.RelativeTimeFormat",
  "Intl.Segmenter",
  "Intl.NumberFormat.prototype.formatToParts",
  "Array.prototype.toSorted",
];

export default class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];
  #server = null;

  async setup() {
    await super.setup();
    for (const name of NOT_IN_HERMES) {
      const steps = name.split(".");
      const last = steps.pop();
      delete steps.reduce((owner, step) => owner[step], this.global)[last];
    }
    this.global.host = {
      sharp,
      pictures,
      sqlite,
      scratchFolder,
      createFirm: () => this.#createFirm(),
    };
  }

  async #createFirm() {
    const { startServer } = await import("../support/server.js");
    const { createFirm } = await import("../support/firm.js");
    this.#server ??= await startServer();
    return { ...(await createFirm(this.#server)), url: this.#server.url };
  }

  async teardown() {
    await this.#server?.close();
    await super.teardown();
  }
}
