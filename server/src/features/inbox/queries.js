import { firstRow, rows } from "../../libs/database.js";
import { REPORT_COLUMNS } from "../reports/queries.js";
import { matching } from "./filter.js";

/** Newest first, after the report that `cursor` names. A received report never changes its place. */
export function listReceivedReports(db, orgId, { cursor, ...filter }, limit) {
  const { where, values } = matching(orgId, filter);
  const afterCursor = `AND (r.date, r.created_at, r.id) <
    (SELECT date, created_at, id FROM reports WHERE org_id = $1 AND id = $${values.length + 2})`;
  return rows(
    db,
    `SELECT ${REPORT_COLUMNS} FROM reports r WHERE ${where} ${cursor ? afterCursor : ""}
     ORDER BY r.date DESC, r.created_at DESC, r.id DESC LIMIT $${values.length + 1}`,
    [...values, limit, ...(cursor ? [cursor] : [])],
  );
}

export function sumReceivedReports(db, orgId, filter) {
  const { where, values } = matching(orgId, filter);
  return firstRow(
    db,
    `SELECT count(*)::integer, coalesce(sum(r.total_minutes), 0)::float8 AS "totalMinutes"
     FROM reports r WHERE ${where}`,
    values,
  );
}

/** Archived projects and deactivated users too: their reports stay. */
export const findFilterChoices = (db, orgId) =>
  firstRow(
    db,
    `SELECT array_to_json(array(
       SELECT json_build_object('id', id, 'name', name, 'number', number, 'status', status)
       FROM projects WHERE org_id = $1 ORDER BY lower(name), id
     )) AS projects, array_to_json(array(
       SELECT json_build_object('id', id, 'displayName', display_name, 'active', active)
       FROM users WHERE org_id = $1 ORDER BY lower(display_name), id
     )) AS users`,
    [orgId],
  );
