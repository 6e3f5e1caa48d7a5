import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { wrap } from "./wrap.js";

const lines = (text, width) => wrap(text, width, (piece) => [...piece].length);

test("a line ends after a space, else after a hyphen, and only then inside a word", () => {
  assert.deepEqual(lines("new pump-set fitted", 10), ["new", "pump-set", "fitted"]);
  assert.deepEqual(lines("Rohr-in-Rohr-System", 10), ["Rohr-in-", "Rohr-", "System"]);
  assert.deepEqual(lines("Druckausgleich", 10), ["Druckausgl", "eich"]);
  assert.deepEqual(lines("one\n\ntwo", 10), ["one", "", "two"]);
});

test("no line is too wide, and no character is lost", () => {
  const texts = fc.string({ unit: fc.constantFrom(..."aaaab𝐀 -/\n"), size: "medium" });
  const holds = (text, width) => {
    const wrapped = lines(text, width);
    assert(wrapped.every((line) => [...line].length <= width && line.isWellFormed()));
    assert.equal(wrapped.join("").replace(/\s/g, ""), text.replace(/\s/g, ""));
  };
  fc.assert(fc.property(texts, fc.integer({ min: 1, max: 30 }), holds), { seed: 24, numRuns: 500 });
});
