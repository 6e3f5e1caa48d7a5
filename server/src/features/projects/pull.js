import { findStep, readFeed } from "../../libs/feed.js";
import { listChangedProjects, listVisibleIds } from "./queries.js";

export async function pullProjects({ pool }, user, cursor = "") {
  // Another role sees other projects, changed or not, so a cursor only counts for its own.
  const prefix = `${user.role}.`;
  const since = cursor.startsWith(prefix)
    ? await findStep(pool, user.orgId, cursor.slice(prefix.length))
    : null;
  const { page, ...feed } = await readFeed(pool, user.orgId, since, (range) =>
    listChangedProjects(pool, user, range),
  );
  return {
    ...feed,
    cursor: prefix + feed.cursor,
    projects: page.map(({ position: _position, ...project }) => project),
    visibleIds: await listVisibleIds(pool, user),
    role: user.role,
  };
}
