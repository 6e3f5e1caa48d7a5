// What must hold once the faults have stopped and the devices have come to rest.
import { isDeepStrictEqual } from "node:util";
import { sha256 } from "../support/samples.js";
import { areRivals, ensure, fileFact, isSubmitted } from "./record.js";

export const OUTCOMES = ["delivered", "conflict", "restore", "removed"];

const shownOn = (device, id) => device.watch.shown.get(id) ?? {};

function isInConflict({ record }, device, id) {
  const { version } = shownOn(device, id);
  const beats = (stored) =>
    areRivals(stored, version) && (isSubmitted(stored) || !isSubmitted(version));
  return Boolean(version?.gist && record.stored.get(id)?.some(beats));
}

/** A device shows what the server holds and has nothing to send, but for a conflict or a lost file. */
async function checkDevice(world, device) {
  const { record } = world;
  const { name, watch, disk } = device;
  const waiting = await device.screens().outbox.list();

  for (const id of new Set([...watch.shown.keys(), ...record.stored.keys()])) {
    const { version, report } = shownOn(device, id);
    const [stored] = record.stored.get(id) ?? [];
    if (isInConflict(world, device, id)) {
      const item = waiting.find((each) => each.item === id);
      ensure(
        report.syncState === "failed" && item.waysOut.includes("resolve"),
        `${name} offers no way out of the conflict over ${id}`,
      );
      continue;
    }
    ensure(
      (version?.gist ?? null) === (stored?.gist ?? null),
      `${name} is left with ${version?.name ?? "nothing"} of ${id}, the server with ${stored?.name ?? "nothing"}`,
    );
    ensure(
      (report?.status === "reviewed") === record.office.reviewed.has(id),
      `${name} is wrong about the review of ${id}`,
    );
  }

  for (const { kind, id, reportId, code, waysOut } of waiting) {
    if (isInConflict(world, device, reportId)) continue;
    const file = shownOn(device, reportId).report?.attachments.find((each) => each.id === id);
    ensure(
      file && !record.isOnServer(fileFact(reportId, file.sha256)) && waysOut.includes("giveUp"),
      `${name} is stuck with a ${kind} of ${reportId ?? id} (${code})`,
    );
  }

  for (const [fact, { path, sum }] of watch.held)
    ensure(sha256(disk.files.get(path)) === sum, `${name} holds a damaged file ${fact}`);
}

function outcomeOfFile({ record, devices }, version, sum) {
  const fact = fileFact(version.reportId, sum);
  if (record.isOnServer(fact)) return "delivered";
  const holder = devices.find(({ watch }) => watch.held.has(fact));
  ensure(
    !holder || record.isPastKeeping(version, fact),
    `The server lacks the file ${fact}, which ${holder?.name} holds`,
  );
  // Each device's letting go was checked when it happened.
  if (record.wasRestoredAway(fact)) return "restore";
  const lists = (other) => other?.reportId === version.reportId && other.gist?.files.includes(sum);
  const wasRemoved = record.versions.some((other) => lists(other.parent) && !lists(other));
  const arrivedAt = record.arrivedAt(fact);
  ensure(wasRemoved && (!arrivedAt || record.isOld(arrivedAt)), `The file ${fact} is lost`);
  return "removed";
}

function outcomeOfSubmission(world, version) {
  const { record, devices } = world;
  if (record.isOnServer(version)) return "delivered";
  // A device that differs from the server has been found to be in a true conflict.
  const isKept = devices.some((device) => shownOn(device, version.reportId).version === version);
  if (isKept || version.isGivenUp) return "conflict";
  ensure(record.wasRestoredAway(version), `${version.name} of ${version.reportId} is lost`);
  return "restore";
}

function outcomeOfMail(world, message, { version, device, isGivenUp }) {
  const { record } = world;
  const { report } = device ? shownOn(device, version.reportId) : {};
  const state = report?.emails.find((mail) => mail.message === message)?.state;
  const ensureShown = (expected) =>
    ensure(!report || state === expected, `${device?.name} shows "${message}" as ${state}`);
  if (record.isOnServer(message)) {
    ensureShown("queued");
    return "delivered";
  }
  if (device && isInConflict(world, device, version.reportId)) return "conflict";
  ensure(isGivenUp || record.wasRestoredAway(message), `"${message}" is lost`);
  ensureShown("failed");
  return isGivenUp ? "conflict" : "restore";
}

async function checkProjects({ record, dataCenter, devices, count }) {
  const { projects: stored } = await dataCenter.contents();
  for (const project of stored) {
    const { id } = project;
    const made = { id, name: record.projects.get(id)?.name, status: "active", isAssigned: true };
    // A device repairs a project with the name that it last heard.
    if (record.wasRestoredAway(id)) made.name = project.name;
    ensure(
      isDeepStrictEqual(project, { ...made, ...record.office.edits.get(id) }),
      `The project ${id} is not as the office left it`,
    );
  }
  for (const [id, { maker }] of [...record.projects].slice(1)) {
    const isThere = record.isOnServer(id);
    ensure(isThere || (record.wasRestoredAway(id) && !maker), `The project ${id} is lost`);
    count("projects", isThere ? "delivered" : "restore");
  }
  const lines = (projects) => projects.map(({ id, name, status }) => [id, name, status]).sort();
  const assigned = lines(stored.filter(({ isAssigned }) => isAssigned));
  for (const device of devices) {
    const listed = lines(await device.screens().projects.list());
    ensure(
      isDeepStrictEqual(listed, assigned),
      `${device.name} lists the projects [${listed}] and not [${assigned}]`,
    );
  }
}

/** Checks the end of a run, and counts what became of all that was submitted. */
export async function judge(world) {
  const { record, devices, count } = world;
  for (const device of devices) await checkDevice(world, device);
  for (const version of record.versions.filter(isSubmitted))
    count("reports", outcomeOfSubmission(world, version));
  for (const [version] of record.stored.values()) {
    for (const sum of version.gist?.files ?? []) {
      const outcome = outcomeOfFile(world, version, sum);
      if (isSubmitted(version)) count("files", outcome);
    }
  }
  for (const [message, mail] of record.mails) count("mails", outcomeOfMail(world, message, mail));
  await checkProjects(world);
}
