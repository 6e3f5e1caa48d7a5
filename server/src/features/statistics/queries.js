import { plannedAnew, rows } from "../../libs/database.js";
import { matching } from "../inbox/filter.js";

/**
 * Minutes and counts for each project, worker, date and type, most minutes first. A row has one of
 * those four. They come from one pass, so they add up alike while reports keep arriving.
 */
export function listSums(db, orgId, filter) {
  const { where, values } = matching(orgId, filter);
  return rows(
    db,
    plannedAnew(`SELECT sums.*, coalesce(p.name, u.display_name) AS name
     FROM (
       SELECT r.project_id AS "projectId", r.user_id AS "userId", r.date, r.type,
         sum(r.total_minutes)::float8 AS minutes, count(*)::integer
       FROM reports r WHERE ${where}
       GROUP BY GROUPING SETS (r.project_id, r.user_id, r.date, r.type)
     ) sums
     LEFT JOIN projects p ON p.id = "projectId"
     LEFT JOIN users u ON u.id = "userId"
     ORDER BY date, minutes DESC, name`),
    values,
  );
}
