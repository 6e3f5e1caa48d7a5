import { Refusal } from "@oranota/domain";
import { addStep, writeToFeed } from "../../libs/feed.js";
import { visibleProject } from "./access.js";
import {
  findProjectOrigin,
  findVisibleProject,
  insertProject,
  markProjectChanged,
  replaceAssignments,
  updateProject,
} from "./queries.js";

/** Only ever creates, so that a repeat from the field cannot undo what the office changed since. */
export const createProject = ({ pool, clock }, user, id, fields) =>
  writeToFeed(pool, user.orgId, async (db) => {
    const origin = await findProjectOrigin(db, id);
    if (!origin) {
      const { position } = await addStep(db, user.orgId, clock.now());
      await insertProject(db, user, id, fields, position, clock.now());
    }
    const project = await findVisibleProject(db, user, id);
    if (project) return project;
    // A creator who was taken off the project learns that it arrived, and nothing more.
    if (origin?.createdBy === user.id) return { id, ...fields };
    throw new Refusal("NOT_FOUND");
  });

/** Runs an admin's `work(db, project)` on a project so that devices pull it, and gives the result. */
export const changeProject = ({ pool, clock }, admin, id, work) =>
  writeToFeed(pool, admin.orgId, async (db) => {
    await work(db, await visibleProject(db, admin, id));
    const { position } = await addStep(db, admin.orgId, clock.now());
    await markProjectChanged(db, id, position, clock.now());
    return findVisibleProject(db, admin, id);
  });

export const editProject = (services, admin, id, { assignedUserIds, ...fields }) =>
  changeProject(services, admin, id, async (db, project) => {
    await updateProject(db, { ...project, ...fields });
    if (!assignedUserIds) return;
    const assigned = await replaceAssignments(db, project, assignedUserIds);
    if (assigned < new Set(assignedUserIds).size) throw new Refusal("NOT_FOUND");
  });
