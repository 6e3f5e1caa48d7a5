import { firstRow } from "../../libs/database.js";
import { viewer, VISIBLE } from "../projects/queries.js";

export const findVisibleDocument = (db, user, id) =>
  firstRow(
    db,
    `SELECT d.project_id AS "projectId", d.file_name AS "fileName", d.mime_type AS "mimeType"
     FROM documents d JOIN projects p ON p.id = d.project_id WHERE ${VISIBLE} AND d.id = $4`,
    [...viewer(user), id],
  );

/** False if the id is taken. */
export async function insertDocument(db, projectId, { id, title, fileName, mimeType, bytes }, now) {
  const { rowCount } = await db.query(
    `INSERT INTO documents (id, project_id, title, file_name, mime_type, size_bytes, uploaded_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
    [id, projectId, title, fileName, mimeType, bytes.length, now],
  );
  return rowCount > 0;
}

export const deleteDocument = (db, id) => db.query("DELETE FROM documents WHERE id = $1", [id]);
