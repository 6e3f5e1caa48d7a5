import { projectSchema } from "@oranota/domain";
import { writeMeta } from "./meta.js";
import { forgetOldSetbacks } from "./outbox.js";
import { findReportRow } from "./reportRows.js";

const projectData = (id, fields) =>
  JSON.stringify({
    id,
    ...projectSchema.parse(fields),
    status: "active",
    contacts: [],
    documents: [],
  });

async function withdrawOthers(tx, visibleIds) {
  // One that was made here is offered once more, in case a restore took it. A repeat changes nothing.
  const withdrawn = await tx.all(
    `UPDATE projects
     SET visible = 0, unsent = made_here, data = json_set(data, '$.contacts', json('[]'), '$.documents', json('[]'))
     WHERE visible AND NOT unsent AND id NOT IN (SELECT value FROM json_each(?)) RETURNING id`,
    [JSON.stringify(visibleIds)],
  );
  await tx.run(
    `DELETE FROM projects
     WHERE NOT visible AND NOT unsent AND NOT EXISTS (SELECT 1 FROM reports WHERE project_id = projects.id)`,
  );
  return withdrawn;
}

const dropWithdrawnDocuments = (tx) =>
  tx.all(
    `DELETE FROM downloads WHERE project_id IS NOT NULL AND url NOT IN (
       SELECT d.value ->> 'fileUrl' FROM projects p, json_each(p.data, '$.documents') d
       WHERE p.id = downloads.project_id
     ) RETURNING path`,
  );

export const createProjects = ({ db, folder, crypto }) => ({
  /** The user's projects, archived ones too, in no order and without contacts and documents. */
  async list() {
    const rows = await db.all(
      "SELECT json_remove(data, '$.contacts', '$.documents') AS data FROM projects WHERE visible",
    );
    return rows.map(({ data }) => JSON.parse(data));
  },

  /** A project with its contacts and its documents, each marked `isOnDevice` or not; or null. */
  get: (id) =>
    db.read(async (reader) => {
      const row = await reader.first("SELECT data FROM projects WHERE id = ? AND visible", [id]);
      if (!row) return null;
      const project = JSON.parse(row.data);
      const held = await reader.all("SELECT url FROM downloads WHERE project_id = ?", [id]);
      const documents = project.documents.map((document) => ({
        ...document,
        isOnDevice: held.some(({ url }) => url === document.fileUrl),
      }));
      return { ...project, documents };
    }),

  /** Creates a project, online or not, and gives its id. */
  create: (fields) =>
    db.write(async (tx) => {
      const id = crypto.uuid();
      await tx.run(
        "INSERT INTO projects (id, visible, made_here, unsent, data) VALUES (?, 1, 1, 1, ?)",
        [id, projectData(id, fields)],
      );
      tx.announce("projects", "reports", "outbox");
      return id;
    }),

  async outgoing(id) {
    const { data } = await db.first("SELECT data FROM projects WHERE id = ?", [id]);
    return projectSchema.parse(JSON.parse(data));
  },

  /** One that is the user's again shows at once, so that the next pull notices if it is lost anew. */
  confirm: (id, { isVisible }) =>
    db.write(async (tx) => {
      await tx.run("UPDATE projects SET unsent = 0, visible = visible OR ? WHERE id = ?", [
        Number(isVisible),
        id,
      ]);
      await forgetOldSetbacks(tx);
      tx.announce("projects", "reports");
    }),

  /** Sends a report's project again, made up from the report's own names if need be. */
  resendFor: (reportId) =>
    db.write(async (tx) => {
      const { project_id: id, names } = await findReportRow(tx, reportId);
      const held = await tx.first("UPDATE projects SET unsent = 1 WHERE id = ? RETURNING id", [id]);
      if (held || !id || !names) return;
      const data = projectData(id, {
        ...names,
        name: names.projectName,
        number: names.projectNumber,
      });
      await tx.run("INSERT INTO projects (id, visible, unsent, data) VALUES (?, 0, 1, ?)", [
        id,
        data,
      ]);
    }),

  takePage: ({ cursor, projects, visibleIds }) =>
    db.write(async (tx) => {
      await tx.run(
        `INSERT INTO projects (id, visible, data) SELECT value ->> 'id', 1, value FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE SET visible = 1, unsent = 0, data = excluded.data`,
        [JSON.stringify(projects)],
      );
      const withdrawn = await withdrawOthers(tx, visibleIds);
      await writeMeta(tx, "projectsCursor", cursor);
      if (projects.length + withdrawn.length === 0) return;
      await folder.release(tx, await dropWithdrawnDocuments(tx));
      await forgetOldSetbacks(tx);
      tx.announce("projects", "reports", "outbox");
    }),
});
