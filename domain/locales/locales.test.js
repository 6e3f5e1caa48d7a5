import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { ERROR_STATUS, LANGUAGES, LOCALES } from "../index.js";

const PLURAL = /_(one|few|many|other)$/;

const flatten = (texts, prefix = "") =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const textsOf = (language) => new Map(flatten(LOCALES[language]));
const placeholdersOf = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const english = textsOf("en");
const exists = (key) =>
  [...english.keys()].some((each) => each === key || each.replace(/[._][^._]+$/, "") === key);

/** The plural forms that counts up to a thousand take. */
function formsOf(language) {
  const rules = new Intl.PluralRules(language);
  return [
    ...new Set(["other", ...Array.from({ length: 1000 }, (_, count) => rules.select(count))]),
  ];
}

for (const language of LANGUAGES) {
  test(`${language} has every text, with its placeholders and plural forms`, () => {
    const texts = textsOf(language);
    const wanted = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? formsOf(language).map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    assert.deepEqual([...texts.keys()].sort(), [...new Set(wanted)].sort());
    for (const [key, text] of texts) {
      assert(text.trim(), key);
      // "One photo" may do without its number.
      const needed = (each) =>
        placeholdersOf(each).filter((name) => !(key.endsWith("_one") && name === "{{count}}"));
      assert.deepEqual(needed(text), needed(english.get(key.replace(PLURAL, "_other"))), key);
    }
  });
}

test("every key and error code that the code names has a text", () => {
  const source = ["app/src", "client", "domain", "server/src"]
    .map((folder) => new URL(`../../${folder}/`, import.meta.url))
    .flatMap((root) => readdirSync(root, { recursive: true }).map((file) => new URL(file, root)))
    .filter(({ pathname }) => /(?<!\.test)\.js$/.test(pathname))
    .map((file) => readFileSync(file, "utf8"))
    .join();
  const named = (pattern) => [...source.matchAll(pattern)].map((match) => match[1]);
  const codes = [
    ...Object.keys(ERROR_STATUS),
    ...named(/(?:Refusal\(|code: |problem: )"([A-Z_]+)"/g),
  ];
  const keys = [...named(/\bt\(\s*"([\w.]+)"/g), ...codes.map((code) => `errors.${code}`)];
  assert(keys.length > 100);
  assert.deepEqual(
    keys.filter((key) => !exists(key)),
    [],
  );
});
