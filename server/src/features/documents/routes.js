import { idParams } from "../../libs/params.js";
import { forAdmins } from "../../plugins/signIn.js";
import { visibleProject } from "../projects/access.js";
import { addDocument, documentKey, removeDocument, visibleDocument } from "./documents.js";
import { documentOf } from "./form.js";

export default async function documentRoutes(app, services) {
  const { pool, media } = services;
  const schema = { params: idParams };

  app.post("/projects/:id/documents", forAdmins(schema), async (request) => {
    const { id } = await visibleProject(pool, request.user, request.params.id);
    return addDocument(services, request.user, id, await documentOf(request));
  });

  app.get("/documents/:id", { schema, compress: false }, async ({ user, params }, reply) => {
    const { fileName, mimeType } = await visibleDocument(pool, user, params.id);
    const { root, name } = media.locate(documentKey(params.id));
    return reply.type(mimeType).download(name, fileName, { root, contentType: false });
  });

  app.delete("/documents/:id", forAdmins(schema), ({ user, params }) =>
    removeDocument(services, user, params.id),
  );
}
