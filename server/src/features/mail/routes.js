import { idField, mailSchema } from "@oranota/domain";
import { idParams } from "../../libs/params.js";
import { queueMail } from "./queue.js";

export default async function mailRoutes(app, services) {
  app.post(
    "/reports/:id/emails",
    { schema: { params: idParams, body: mailSchema.extend({ id: idField }) } },
    ({ user, params, body }) => queueMail(services, user, params.id, body),
  );
}
