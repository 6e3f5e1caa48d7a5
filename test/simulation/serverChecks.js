// What must hold on the server after every request that wrote something.
import { sha256 } from "../support/samples.js";
import { deletionFact, ensure, fileFact, grewFrom, isSubmitted } from "./record.js";

const mayReplace = (old, next) =>
  old === next || (!isSubmitted(old) && (isSubmitted(next) || grewFrom(next, old)));

function checkMails(record, { id, mails }, version) {
  ensure(new Set(mails).size === mails.length, `A mail of ${id} is queued twice`);
  for (const message of mails.filter((each) => !record.arrivedAt(each))) {
    const meant = record.mails.get(message)?.version;
    ensure(
      meant === version || record.wasRestoredAway(meant),
      `"${message}" is queued for ${version.name}, which its sender never saw`,
    );
  }
}

/** Reads the server's tables and disk, checks what changed, and puts it on record. */
export async function surveyServer(world, { isRestore = false } = {}) {
  const { record, dataCenter, scheduler } = world;
  const { reports, projects } = await dataCenter.contents();
  const present = new Set(projects.map(({ id }) => id));
  const before = record.stored;
  record.stored = new Map();

  for (const report of reports) {
    const { id } = report;
    const candidates = record.identify(id, report);
    const [version] = candidates;
    ensure(version, `The server holds a content of ${id} that nobody wrote`);
    const old = before.get(id);
    if (old?.[0] !== version) world.trace("server", `holds ${version.name} of ${id}`);
    ensure(
      isRestore || !old || old.some((each) => candidates.some((next) => mayReplace(each, next))),
      `The server replaced ${old?.[0].name} of ${id} with ${version.name}`,
    );
    ensure(
      report.status === "reviewed" || !record.office.reviewed.has(id),
      `The review of ${id} was undone`,
    );
    checkMails(record, report, version);

    record.stored.set(id, candidates);
    present.add(version.gist ? version : deletionFact(id));
    for (const message of report.mails) present.add(message);
    for (const sum of report.files.map(sha256)) {
      ensure(record.files.has(sum), `The server took a damaged file of ${id} as whole`);
      present.add(fileFact(id, sum));
    }
  }
  record.noteFacts(present, { isRestore });
  record.changedAt = scheduler.tick();
}
