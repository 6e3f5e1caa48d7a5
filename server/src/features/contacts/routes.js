import { contactSchema, idField } from "@oranota/domain";
import { idParams } from "../../libs/params.js";
import { changeProject } from "../projects/changes.js";
import { deleteContact, upsertContact } from "./queries.js";

export default async function contactRoutes(app, services) {
  const path = "/projects/:id/contacts/:contactId";
  const config = { access: "admin" };
  const schema = { params: idParams.extend({ contactId: idField }) };

  app.put(path, { config, schema: { ...schema, body: contactSchema } }, ({ user, params, body }) =>
    changeProject(services, user, params.id, (db) =>
      upsertContact(db, params.id, params.contactId, body),
    ),
  );

  app.delete(path, { config, schema }, ({ user, params }) =>
    changeProject(services, user, params.id, (db) =>
      deleteContact(db, params.id, params.contactId),
    ),
  );
}
