import assert from "node:assert/strict";

/** An export's rows by their headers. Fails on anything but RFC 4180 after a byte-order mark. */
export function csvRows(bytes, delimiter = ",") {
  const text = bytes.toString();
  assert.equal(text[0], "\ufeff");
  const field = new RegExp(`(?:"((?:[^"]|"")*)"|([^"\r\n${delimiter}]*))(${delimiter}|\r\n)`, "y");
  const records = [[]];
  for (field.lastIndex = 1; field.lastIndex < text.length;) {
    const [, quoted, plain, end] = field.exec(text) ?? assert.fail(`Not well-formed: ${text}`);
    records.at(-1).push(plain ?? quoted.replaceAll('""', '"'));
    if (end !== delimiter) records.push([]);
  }
  const [headers, ...rows] = records.slice(0, -1);
  return rows.map((cells) => {
    assert.equal(cells.length, new Set(headers).size);
    return Object.fromEntries(headers.map((header, index) => [header, cells[index]]));
  });
}
