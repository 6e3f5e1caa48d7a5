import { contactSchema, idField } from "@oranota/domain";
import { idParams } from "../../libs/params.js";
import { forAdmins } from "../../plugins/signIn.js";
import { changeProject } from "../projects/changes.js";
import { deleteContact, upsertContact } from "./queries.js";

export default async function contactRoutes(app, services) {
  const path = "/projects/:id/contacts/:contactId";
  const schema = { params: idParams.extend({ contactId: idField }) };

  app.put(path, forAdmins({ ...schema, body: contactSchema }), ({ user, params, body }) =>
    changeProject(services, user, params.id, (db) =>
      upsertContact(db, params.id, params.contactId, body),
    ),
  );

  app.delete(path, forAdmins(schema), ({ user, params }) =>
    changeProject(services, user, params.id, (db) =>
      deleteContact(db, params.id, params.contactId),
    ),
  );
}
