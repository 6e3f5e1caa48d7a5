import { projectsPage, reportsPage } from "./answers.js";

/** Fetches and stores the next page of news of each kind. Gives `{ hasMore, role }`. */
export async function pull({ store, api }) {
  async function nextPage(url, cursorKey, schema, take) {
    const since = (await store.meta.get(cursorKey)) ?? undefined;
    const page = await api.call({ url, params: { since } }, schema);
    await take(page);
    return page;
  }

  // Both must have ended before anything is sent again, or an older page could undo a newer answer.
  const results = await Promise.allSettled([
    nextPage("/projects", "projectsCursor", projectsPage, store.projects.takePage),
    nextPage("/reports", "reportsCursor", reportsPage, store.exchange.takePage),
  ]);
  const failed = results.find(({ status }) => status === "rejected");
  if (failed) throw failed.reason;
  const [projects, reports] = results.map(({ value }) => value);
  return { hasMore: projects.hasMore || reports.hasMore, role: projects.role };
}
