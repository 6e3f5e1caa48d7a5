import { foldForSearch } from "@oranota/domain";
import { firstRow, rows } from "../../libs/database.js";

const PROJECT_COLUMNS = `p.id, p.org_id AS "orgId", p.name, p.number, p.customer_name AS "customerName",
  p.address, p.lat, p.lng, p.status, p.created_by AS "createdBy", p.created_at AS "createdAt",
  p.updated_at AS "updatedAt",
  array(SELECT user_id FROM assignments WHERE project_id = p.id ORDER BY user_id) AS "assignedUserIds",
  array(
    SELECT json_build_object('id', id, 'projectId', project_id, 'name', name, 'role', role,
      'phone', phone, 'email', email)
    FROM contacts WHERE project_id = p.id ORDER BY name, id
  ) AS contacts,
  array(
    SELECT json_build_object('id', id, 'projectId', project_id, 'title', title,
      'fileUrl', '/documents/' || id, 'fileName', file_name, 'mimeType', mime_type,
      'sizeBytes', size_bytes, 'uploadedAt', uploaded_at)
    FROM documents WHERE project_id = p.id ORDER BY uploaded_at DESC, id
  ) AS documents`;

/** Whether project `p` shows to the user that `viewer` puts into $1 to $3. */
export const VISIBLE = `p.org_id = $1
  AND ($3 OR p.id IN (SELECT project_id FROM assignments WHERE user_id = $2))`;

export const viewer = (user) => [user.orgId, user.id, user.role === "admin"];

export const findVisibleProject = (db, user, id) =>
  firstRow(db, `SELECT ${PROJECT_COLUMNS} FROM projects p WHERE ${VISIBLE} AND p.id = $4`, [
    ...viewer(user),
    id,
  ]);

export const listChangedProjects = (db, user, { after, upTo, limit }) =>
  rows(
    db,
    `SELECT ${PROJECT_COLUMNS}, p.feed_position AS position FROM projects p
     WHERE ${VISIBLE} AND p.feed_position > $4 AND p.feed_position <= $5
     ORDER BY p.feed_position LIMIT $6`,
    [...viewer(user), after, upTo, limit],
  );

/** A firm's projects by name, from after the one that `cursor` names. */
export const listProjects = (db, orgId, { search, status, cursor }, limit) =>
  rows(
    db,
    `SELECT ${PROJECT_COLUMNS} FROM projects p
     WHERE p.org_id = $1 AND p.status = coalesce($2, p.status)
       AND NOT EXISTS (SELECT FROM unnest($3::text[]) word WHERE strpos(p.search_text, word) = 0)
       AND ($4::uuid IS NULL OR
         (p.search_text, p.id) > (SELECT search_text, id FROM projects WHERE org_id = $1 AND id = $4))
     ORDER BY p.search_text, p.id LIMIT $5`,
    [orgId, status, foldForSearch(search).split(/\s+/), cursor, limit],
  );

export async function listVisibleIds(db, user) {
  const visible = await rows(
    db,
    `SELECT p.id FROM projects p WHERE ${VISIBLE} ORDER BY p.id`,
    viewer(user),
  );
  return visible.map(({ id }) => id);
}

export const findProjectOrigin = (db, id) =>
  firstRow(db, `SELECT created_by AS "createdBy" FROM projects WHERE id = $1`, [id]);

export const insertProject = (db, user, id, project, position, now) =>
  db.query(
    `WITH created AS (
       INSERT INTO projects (id, org_id, created_by, feed_position, created_at, updated_at,
         name, number, customer_name, address, lat, lng, search_text)
       VALUES ($1, $2, $3, $4, $5, $5, $6, $7, $8, $9, $10, $11, $12)
       ON CONFLICT (id) DO NOTHING RETURNING id
     )
     INSERT INTO assignments (project_id, user_id) SELECT id, $3 FROM created`,
    [id, user.orgId, user.id, position, now, ...detailsOf(project)],
  );

export const updateProject = (db, project) =>
  db.query(
    `UPDATE projects SET status = $2, name = $3, number = $4, customer_name = $5, address = $6,
       lat = $7, lng = $8, search_text = $9
     WHERE id = $1`,
    [project.id, project.status, ...detailsOf(project)],
  );

export const markProjectChanged = (db, id, position, now) =>
  db.query("UPDATE projects SET feed_position = $2, updated_at = $3 WHERE id = $1", [
    id,
    position,
    now,
  ]);

/** Gives how many of the users are the firm's, and so were assigned. */
export async function replaceAssignments(db, { id, orgId }, userIds) {
  await db.query("DELETE FROM assignments WHERE project_id = $1", [id]);
  const { rowCount } = await db.query(
    `INSERT INTO assignments (project_id, user_id)
     SELECT $1, id FROM users WHERE org_id = $2 AND id = ANY ($3)`,
    [id, orgId, userIds],
  );
  return rowCount;
}

function detailsOf({ name, number, customerName, address, lat, lng }) {
  const texts = [name, number, customerName, address];
  return [...texts, lat, lng, foldForSearch(texts.join("\n"))];
}
