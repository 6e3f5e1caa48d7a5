import {
  assertAcceptable,
  isHandedIn,
  outcomeOfWrite,
  Refusal,
  totalMinutes,
} from "@oranota/domain";
import { addStep, writeToFeed } from "../../libs/feed.js";
import { listAttachments } from "../attachments/queries.js";
import { presentReport } from "./present.js";
import { findProjectNames, findReport, upsertReport } from "./queries.js";

function assertSameFiles(known, announced) {
  const differs = (a, b) =>
    a.id === b.id && (a.sha256 !== b.sha256 || a.sizeBytes !== b.sizeBytes || a.kind !== b.kind);
  if (announced.some((file) => known.some((other) => differs(file, other)))) {
    throw new Refusal("FILE_CHANGED");
  }
}

async function rowOf(db, user, stored, body, now) {
  const { version: _version, status, history, projectId, type, date, ...content } = body;
  assertAcceptable(body);
  assertSameFiles(stored?.files ?? [], body.attachments);
  const project = await findProjectNames(db, user.orgId, projectId);
  if (!project) throw new Refusal("PROJECT_NOT_FOUND");
  return {
    status,
    history,
    projectId,
    type,
    date,
    content,
    totalMinutes: totalMinutes(body.entries),
    receivedAt: isHandedIn(body) ? now : null,
    names: { ...project, workerName: user.displayName },
  };
}

/**
 * Judges a report, or a deletion (`{ status: "deleted", history }`), against what is stored. Gives
 * what is stored afterwards; a refusal for a conflict carries it as `details.stored`.
 */
export async function writeReport(services, user, id, body) {
  const { outcome, row } = await writeToFeed(services.pool, user.id, async (db) => {
    const stored = await findReport(db, id);
    if (stored && stored.userId !== user.id) throw new Refusal("NOT_FOUND");
    const outcome = outcomeOfWrite(stored, body);
    if (outcome !== "store") return { outcome, row: stored };

    const now = services.clock.now();
    const next = body.status === "deleted" ? body : await rowOf(db, user, stored, body, now);
    const step = await addStep(db, user.id, now);
    if (!(await upsertReport(db, user, { id, ...next }, step, now))) throw new Refusal("NOT_FOUND");
    await listAttachments(db, user.id, id, body.attachments ?? [], now);
    return { outcome, row: { ...(await findReport(db, id)), isNew: !stored } };
  });

  const stored = await presentReport(services, row);
  if (outcome === "store" || outcome === "repeat") return stored;
  throw new Refusal(outcome, { stored });
}
