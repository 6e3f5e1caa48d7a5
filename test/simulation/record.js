// The simulation's own record: what the users did, and what has really been on the server.
// It knows nothing of histories, stamps or upload states.
import { DAY_MS } from "@oranota/domain";

export class BrokenPromise extends Error {}

export function ensure(isKept, message) {
  if (!isKept) throw new BrokenPromise(message);
}

/** All that a worker put into a report, as the device or the server's table has it. Null if deleted. */
export const gistOf = (report) =>
  report && report.status !== "deleted"
    ? {
        status: report.status === "reviewed" ? "submitted" : report.status,
        projectId: report.projectId,
        type: report.type,
        date: report.date,
        description: report.description,
        entries: report.entries.map(({ start, end, breakMinutes }) => [start, end, breakMinutes]),
        materials: report.materials.map(({ description, quantity }) => [description, quantity]),
        files: report.attachments.map(({ sha256 }) => sha256),
        signer: report.signature?.signerName ?? null,
        submittedAt: report.submittedAt,
      }
    : null;

export const isSubmitted = (version) => version?.gist?.status === "submitted";

export const grewFrom = (later, earlier) =>
  Boolean(later) && (later === earlier || grewFrom(later.parent, earlier));

/** Whether neither version's author had seen the other. */
export const areRivals = (one, other) => !grewFrom(one, other) && !grewFrom(other, one);

export const fileFact = (reportId, sum) => `${reportId} ${sum}`;
export const deletionFact = (reportId) => `${reportId} deleted`;

export function createRecord(scheduler) {
  const versions = [];
  // By version, file, deletion, mail or project: { since, goneAt, wasRestoredAway }.
  const facts = new Map();
  /** When the server first held it, or undefined. */
  const arrivedAt = (key) => facts.get(key)?.since;
  const isOld = (time) => scheduler.now() - time >= 30 * DAY_MS;

  return {
    versions,
    /** Each attached file's `{ kind, madeAt }`, by its SHA-256. */
    files: new Map(),
    /** Each queued mail's `{ version, device }`, by its message. */
    mails: new Map(),
    /** Each project's `{ name, maker }`, by its id. The maker is the device, while it has the project. */
    projects: new Map(),
    /** What the admin did. A restore takes it back with the database. */
    office: { reviewed: new Set(), edits: new Map() },
    /** The versions that the server's row may be, by report. */
    stored: new Map(),
    changedAt: 0,

    addVersion(reportId, parent, gist) {
      const name = `v${versions.length + 1}`;
      versions.push({ name, reportId, parent, gist, text: JSON.stringify(gist) });
      return versions.at(-1);
    },

    /** The versions that a report may be. Only deletions look alike, so only they can be several. */
    identify(reportId, report) {
      const text = JSON.stringify(gistOf(report));
      return versions.filter((version) => version.reportId === reportId && version.text === text);
    },

    /** Takes note of all that the server holds now. */
    noteFacts(present, { isRestore }) {
      for (const [key, fact] of facts) {
        if (present.has(key) || fact.goneAt < Infinity) continue;
        fact.goneAt = scheduler.tick();
        fact.wasRestoredAway ||= isRestore;
      }
      for (const key of present)
        facts.set(key, { since: scheduler.now(), ...facts.get(key), goneAt: Infinity });
    },

    isOld,
    arrivedAt,
    /** Whether devices need no longer keep a file of this version, nor the server look for its loss. */
    isPastKeeping: (version, fact) =>
      isSubmitted(version) && isOld(arrivedAt(version)) && isOld(arrivedAt(fact)),
    isOnServer: (key) => facts.get(key)?.goneAt === Infinity,
    wasRestoredAway: (key) => Boolean(facts.get(key)?.wasRestoredAway),
    /** The server holds it, or did, and the device has had no news since that ended. */
    mayBelieve: (device, key) => facts.get(key)?.goneAt > device.heardAt,
  };
}
