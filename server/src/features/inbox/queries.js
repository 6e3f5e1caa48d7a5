import { firstRow, plannedAnew, rows } from "../../libs/database.js";
import { matching } from "./filter.js";

/**
 * Reports by work date and then creation, in the `order` "ASC" or "DESC", from after the one that
 * `cursor` names. A received report never changes its place, so paging neither skips nor repeats.
 */
export function listReceivedReports(db, orgId, { cursor, ...filter }, { columns, order, limit }) {
  const { where, values } = matching(orgId, filter);
  const afterCursor = `AND (r.date, r.created_at, r.id) ${order === "ASC" ? ">" : "<"}
    (SELECT date, created_at, id FROM reports WHERE org_id = $1 AND id = $${values.length + 1})`;
  return rows(
    db,
    plannedAnew(`SELECT ${columns} FROM reports r WHERE ${where} ${cursor ? afterCursor : ""}
     ORDER BY r.date ${order}, r.created_at ${order}, r.id ${order} LIMIT ${limit}`),
    cursor ? [...values, cursor] : values,
  );
}

export function sumReceivedReports(db, orgId, filter) {
  const { where, values } = matching(orgId, filter);
  return firstRow(
    db,
    plannedAnew(`SELECT count(*)::integer, coalesce(sum(r.total_minutes), 0)::float8 AS "totalMinutes"
     FROM reports r WHERE ${where}`),
    values,
  );
}

/** Archived projects and deactivated users too: their reports stay. */
export const findFilterChoices = (db, orgId) =>
  firstRow(
    db,
    `SELECT array_to_json(array(
       SELECT json_build_object('id', id, 'name', name, 'number', number, 'status', status)
       FROM projects WHERE org_id = $1 ORDER BY id
     )) AS projects, array_to_json(array(
       SELECT json_build_object('id', id, 'displayName', display_name, 'active', active)
       FROM users WHERE org_id = $1 ORDER BY id
     )) AS users`,
    [orgId],
  );
