// What must hold on a device after every event.
import { areRivals, deletionFact, ensure, fileFact, grewFrom } from "./record.js";

/** Follows what one device shows and holds, and checks each change against the record. */
export function watchDevice(world, device) {
  const { record } = world;
  const { name } = device;
  /** By report: the `version` on the device, and the `report` as its screen has it. */
  const shown = new Map();
  /** By file fact: the bytes that are on the device. */
  const held = new Map();

  function checkWipe() {
    const ensureSafe = (fact, what) =>
      ensure(record.mayBelieve(device, fact), `Signing out of ${name} lost ${what}`);
    for (const [id, { version }] of shown) {
      const [stored] = record.stored.get(id) ?? [];
      if (version.gist) ensureSafe(version, `${version.name} of ${id}`);
      else if (stored?.gist && grewFrom(version, stored))
        ensureSafe(deletionFact(id), `the deletion of ${id}`);
    }
    for (const [fact, { isListed }] of held) if (isListed) ensureSafe(fact, `the file ${fact}`);
    for (const [message, mail] of record.mails) {
      if (mail.device !== device) continue;
      ensure(record.arrivedAt(message) || mail.isGivenUp, `Signing out lost "${message}"`);
      mail.device = null;
    }
    for (const [id, project] of record.projects) {
      if (project.maker !== device) continue;
      ensure(record.arrivedAt(id), `Signing out of ${name} lost the project ${id}`);
      project.maker = null;
    }
    shown.clear();
    held.clear();
  }

  /** Without the worker's doing, a report only moves on. A deletion alone gives way to a rival. */
  function follow(id, report) {
    const { version: old, isGivenUp } = shown.get(id) ?? {};
    if (!report && !old?.gist) return;
    const candidates = record.identify(id, report);
    ensure(!report || candidates[0], `${name} shows a content of ${id} that nobody wrote`);
    const mayFollow = (next) =>
      old.gist
        ? grewFrom(next, old)
        : record.identify(id, null).some((deletion) => areRivals(deletion, next));
    const isRival = (next) => areRivals(old, next);
    const version = old ? candidates.find(isGivenUp ? isRival : mayFollow) : candidates[0];
    ensure(
      version,
      `${name} replaced ${old?.name} of ${id} with ${report ? candidates[0].name : "nothing"}`,
    );
    if (version !== old || report.syncState !== shown.get(id).report?.syncState)
      world.trace(name, `shows ${version.name} of ${id} as ${report?.syncState ?? "deleted"}`);
    shown.set(id, { version, report });
  }

  function mayLetGo(fact, { reportId, sum, isListed }) {
    const { version, report } = shown.get(reportId);
    const listing = isListed && report?.attachments.find(({ sha256 }) => sha256 === sum);
    if (listing) return record.isPastKeeping(version, fact) && listing.uploadState === "uploaded";
    // The worker removed it. But another device may yet submit a version that lists it.
    const isKnownElsewhere = record.versions.some(
      (other) =>
        other.reportId === reportId && other.gist?.files.includes(sum) && record.arrivedAt(other),
    );
    return (
      !isKnownElsewhere || record.arrivedAt(fact) || record.isOld(record.files.get(sum).madeAt)
    );
  }

  function followFiles() {
    const listed = new Map();
    for (const [reportId, { report }] of shown) {
      for (const { sha256: sum, localPath: path } of report?.attachments ?? []) {
        ensure(!path || device.disk.files.has(path), `${name} has a row without its file ${sum}`);
        listed.set(fileFact(reportId, sum), { reportId, sum, path, isListed: true });
      }
    }
    for (const [fact, file] of held) {
      if (!device.disk.files.has((listed.get(fact) ?? file).path)) {
        ensure(mayLetGo(fact, file), `${name} let go of the file ${fact} too early`);
        world.trace(name, `lets go of ${fact}`);
        held.delete(fact);
      }
      file.isListed = false;
    }
    for (const [fact, file] of listed) if (file.path) held.set(fact, file);
  }

  function checkBadges() {
    for (const [id, { version, report }] of shown) {
      if (report?.syncState !== "synced") continue;
      const claim = `${name} shows ${version.name} of ${id} as synced, but the server lacks`;
      ensure(record.mayBelieve(device, version), `${claim} it`);
      for (const fact of version.gist.files.map((sum) => fileFact(id, sum))) {
        ensure(
          record.mayBelieve(device, fact) || record.isPastKeeping(version, fact),
          `${claim} the file ${fact}`,
        );
      }
    }
  }

  return {
    shown,
    held,
    async check() {
      if (device.wasWiped) checkWipe();
      device.heardAt = device.hearing ?? device.heardAt;
      const screens = device.hasChanged && device.screens();
      if (screens) {
        for (const id of new Set(record.versions.map(({ reportId }) => reportId)))
          follow(id, await screens.reports.get(id));
        followFiles();
      }
      if (screens || device.hearing) checkBadges();
      Object.assign(device, { wasWiped: false, hasChanged: false, hearing: null, stepsInEvent: 0 });
    },
  };
}
