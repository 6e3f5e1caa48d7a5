export const upsertContact = (db, projectId, id, { name, role, phone, email }) =>
  db.query(
    `INSERT INTO contacts (project_id, id, name, role, phone, email) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (project_id, id) DO UPDATE SET name = $3, role = $4, phone = $5, email = $6`,
    [projectId, id, name, role, phone, email],
  );

export const deleteContact = (db, projectId, id) =>
  db.query("DELETE FROM contacts WHERE project_id = $1 AND id = $2", [projectId, id]);
