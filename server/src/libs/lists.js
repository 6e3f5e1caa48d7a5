const PAGE_ROWS = 50;

/** One page of what `load(limit)` gives. If more follows, `nextCursor` is the id of its last row. */
export async function readPage(load) {
  const found = await load(PAGE_ROWS + 1);
  const page = found.slice(0, PAGE_ROWS);
  return { page, nextCursor: found.length > PAGE_ROWS ? page.at(-1).id : null };
}

/** Sorts rows by a text as a reader of `language` would. The database may put Łukasz and Özlem after Z. */
export function alphabetically(rows, field, language) {
  const { compare } = new Intl.Collator(language, { numeric: true });
  return rows.toSorted((a, b) => compare(a[field], b[field]));
}
