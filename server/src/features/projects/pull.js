import { transaction } from "../../libs/database.js";
import { findStep, readFeed } from "../../libs/feed.js";
import { listChangedProjects, listVisibleIds } from "./queries.js";

async function readPage(db, user, cursor) {
  // Another role sees other projects, changed or not, so a cursor only counts for its own.
  const prefix = `${user.role}.`;
  const since = cursor.startsWith(prefix)
    ? await findStep(db, user.orgId, cursor.slice(prefix.length))
    : null;
  const { page, ...feed } = await readFeed(db, user.orgId, since, (range) =>
    listChangedProjects(db, user, range),
  );
  return {
    ...feed,
    cursor: prefix + feed.cursor,
    projects: page.map(({ position: _position, ...project }) => project),
    visibleIds: await listVisibleIds(db, user),
    role: user.role,
  };
}

/**
 * The cursor and `visibleIds` come from one snapshot. A withdrawal that the cursor did not cover could
 * be undone by a restore, and the device would never get that project back.
 */
export const pullProjects = ({ pool }, user, cursor = "") =>
  transaction(pool, async (db) => {
    await db.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY");
    return readPage(db, user, cursor);
  });
