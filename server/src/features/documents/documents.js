import { Refusal } from "@oranota/domain";
import { changeProject } from "../projects/changes.js";
import { deleteDocument, findVisibleDocument, insertDocument } from "./queries.js";

/** A document's key in the media store. No attachment's key can be the same. */
export const documentKey = (id) => `${id}_document`;

export async function visibleDocument(db, user, id) {
  const document = await findVisibleDocument(db, user, id);
  if (!document) throw new Refusal("NOT_FOUND");
  return document;
}

/** Devices keep a document once they have fetched it, so a repeat leaves the first bytes alone. */
export const addDocument = (services, admin, projectId, document) =>
  changeProject(services, admin, projectId, async (db, { documents }) => {
    if (documents.some(({ id }) => id === document.id)) return;
    const isNew = await insertDocument(db, projectId, document, services.clock.now());
    if (!isNew) throw new Refusal("NOT_FOUND");
    await services.media.save(documentKey(document.id), document.bytes);
  });

export async function removeDocument(services, admin, id) {
  const { projectId } = await visibleDocument(services.pool, admin, id);
  const project = await changeProject(services, admin, projectId, (db) => deleteDocument(db, id));
  await services.media.remove(documentKey(id));
  return project;
}
