import { Refusal } from "@oranota/domain";
import { findVisibleProject } from "./queries.js";

/** A project that the user is assigned to or, for an admin, any of the firm's. */
export async function visibleProject(db, user, id) {
  const project = await findVisibleProject(db, user, id);
  if (!project) throw new Refusal("NOT_FOUND");
  return project;
}
