/**
 * Fills an office with `count` copies of a received report, without its files' bytes: far quicker
 * than sending them. They are spread over `days` from its date on, and over the firm's users and
 * projects, some ten of which are running at a time.
 */
export async function copyReport(pool, id, { count, days = 1 }) {
  await pool.query(
    `WITH original AS MATERIALIZED (
       SELECT *, array(SELECT id FROM users WHERE org_id = r.org_id ORDER BY id) AS user_ids,
         array(SELECT id FROM projects WHERE org_id = r.org_id ORDER BY id) AS project_ids
       FROM reports r WHERE id = $1
     ), copies AS (
       INSERT INTO reports (id, org_id, user_id, status, history, feed_position, stamp, created_at,
         updated_at, project_id, type, date, total_minutes, content, received_at, names)
       SELECT gen_random_uuid(), o.org_id, u.id, o.status, history, 0, stamp, o.created_at,
         o.updated_at, p.id, type, date + (n * $3 / $2)::integer, total_minutes, content, received_at,
         names || jsonb_build_object('workerName', u.display_name, 'projectName', p.name)
       FROM original o CROSS JOIN generate_series(0, $2::bigint - 1) n
       JOIN users u ON u.id = user_ids[1 + n % cardinality(user_ids)]
       JOIN projects p ON p.id =
         project_ids[1 + (n * cardinality(project_ids) / $2 + n % 11) % cardinality(project_ids)]
       ORDER BY n
       RETURNING id, user_id
     )
     INSERT INTO attachments (report_id, id, user_id, kind, size_bytes, sha256)
     SELECT c.id, a.id, c.user_id, kind, size_bytes, sha256
     FROM copies c, attachments a WHERE a.report_id = $1 ORDER BY c.id`,
    [id, count, days],
  );
}
