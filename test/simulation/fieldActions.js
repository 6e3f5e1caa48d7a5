// What the worker does on either device.
import { isDeepStrictEqual } from "node:util";
import {
  blankEntry,
  blankMaterial,
  blankReport,
  detach,
  edit,
  isHandedIn,
  unsign,
} from "@oranota/domain";
import { sampleFile, sha256 } from "../support/samples.js";
import { begin, beginChange, findNewReport, noteVersion } from "./deeds.js";
import { ensure, fileFact, gistOf } from "./record.js";

function newFile({ random, record, scheduler, label }, kind) {
  // The larger ones take several slices.
  const file = sampleFile(kind, random.between(4000, random.chance(0.15) ? 120_000 : 5000));
  const sum = sha256(file.bytes);
  record.files.set(sum, { kind, madeAt: scheduler.now() });
  label(sum, kind);
  return { file, sum };
}

function newFields({ random, habits, newText }, projects) {
  const times = { start: "07:00", end: "16:00", breakMinutes: random.between(0, 90) };
  const material = () => ({
    ...blankMaterial(random.uuid()),
    description: "Pipe".repeat(habits.isWordy ? 125 : 1),
    quantity: String(random.between(1, 99)),
  });
  return {
    projectId: random.pick(projects).id,
    type: "assembly",
    date: `2027-03-0${random.between(1, 4)}`,
    description: newText("Work"),
    entries: [{ ...blankEntry(random.uuid()), ...times }],
    materials: Array.from({ length: habits.isWordy ? 90 : 1 }, material),
  };
}

const withoutSignature = ({ record }, files) =>
  files.filter((sum) => record.files.get(sum).kind !== "signature");

function giveUp({ record }, device, version) {
  version.isGivenUp = true;
  for (const mail of record.mails.values())
    mail.isGivenUp ||= mail.version === version && mail.device === device;
  device.watch.shown.set(version.reportId, { version, isGivenUp: true });
}

const hasStatus =
  (...statuses) =>
  ({ report }) =>
    statuses.includes(report.status);

// Each gets the `world`, the `device`, its `workspace` and `projects`, and the `report` as it is shown,
// with its `id`, `version` and `gist`. Where content would return to an earlier one, the text changes
// too, so that the record can tell all versions apart.
const REPORT_ACTIONS = [
  {
    name: "edit",
    weight: 4,
    suits: (scene) => hasStatus("draft")(scene) && scene.projects.length > 0,
    run({ world, workspace, projects, id, report, change }) {
      const fields = newFields(world, projects);
      const saving = workspace.reports.change(id, (stored) => edit(stored, fields));
      change(gistOf({ ...report, ...fields }), saving);
    },
  },
  ...["photo", "voice"].map((kind) => ({
    name: `attach ${kind}`,
    weight: 4,
    suits: (scene) => hasStatus("draft")(scene) && scene.gist.files.length < 4,
    run({ world, workspace, id, gist, change }) {
      const { file, sum } = newFile(world, kind);
      change({ ...gist, files: [...gist.files, sum] }, workspace.reports.addFile(id, file));
    },
  })),
  {
    name: "remove a file",
    weight: 6,
    suits: (scene) => hasStatus("draft")(scene) && scene.gist.files.length > 0,
    run({ world, workspace, id, report, gist, change }) {
      const file = world.random.pick(report.attachments);
      const description = world.newText("Work");
      change(
        { ...gist, description, files: gist.files.filter((sum) => sum !== file.sha256) },
        workspace.reports.change(id, (stored) => edit(detach(stored, file.id), { description })),
      );
    },
  },
  {
    name: "sign",
    weight: 12,
    suits: hasStatus("draft"),
    run({ world, workspace, id, gist, change }) {
      const { file, sum } = newFile(world, "signature");
      const signer = world.newText("Customer");
      change(
        { ...gist, status: "signed", signer, files: [...gist.files, sum] },
        workspace.reports.sign(id, { signerName: signer, image: file.bytes }),
      );
    },
  },
  {
    name: "edit again",
    weight: 4,
    suits: hasStatus("signed"),
    run({ world, workspace, id, gist, change }) {
      const description = world.newText("Work");
      const files = withoutSignature(world, gist.files);
      change(
        { ...gist, status: "draft", signer: null, description, files },
        workspace.reports.change(id, (stored) => edit(unsign(stored), { description })),
      );
    },
  },
  {
    name: "submit",
    weight: 22,
    suits: hasStatus("signed"),
    run({ device, workspace, id, gist, change }) {
      const submittedAt = new Date(device.now()).toISOString();
      change({ ...gist, status: "submitted", submittedAt }, workspace.reports.submit(id));
    },
  },
  {
    name: "delete",
    weight: 2,
    suits: hasStatus("draft", "signed"),
    run: ({ workspace, id, change }) => change(null, workspace.reports.remove(id)),
  },
  {
    name: "close a draft",
    weight: 2,
    suits: hasStatus("draft"),
    run: ({ workspace, id }) => Promise.allSettled([workspace.reports.close(id)]),
  },
  {
    name: "mail",
    weight: 2,
    suits: hasStatus("submitted", "reviewed"),
    run({ world, device, workspace, id, version }) {
      const message = world.newText("Mail");
      begin(device, workspace.mails.queue(id, { recipients: ["eva@example.org"], message }), {
        find: async ({ reports }) =>
          (await reports.get(id)).emails.some((mail) => mail.message === message),
        note: () => world.record.mails.set(message, { version, device }),
      });
    },
  },
  {
    name: "open a file from the server",
    weight: 2,
    suits: ({ report }) => report.attachments.some(({ localPath }) => !localPath),
    run({ world, workspace, report }) {
      const file = world.random.pick(report.attachments.filter(({ localPath }) => !localPath));
      Promise.allSettled([workspace.media.attachment(file)]);
    },
  },
  {
    name: "take the server's version",
    weight: 6,
    suits: ({ isInConflict }) => isInConflict,
    run({ world, device, workspace, id, version, gist }) {
      begin(device, workspace.refusals.takeServers(id), {
        find: async ({ reports }) => !isDeepStrictEqual(gistOf(await reports.get(id)), gist),
        note: () => giveUp(world, device, version),
      });
    },
  },
  {
    name: "keep one's own version",
    weight: 8,
    suits: ({ isInConflict }) => isInConflict,
    run({ world, device, workspace, id, version, gist }) {
      begin(device, workspace.refusals.keepOwn(id), {
        find: (screens) => findNewReport(world, screens),
        note(draft) {
          const kept = gistOf(draft);
          const files = withoutSignature(world, gist.files).filter(
            (sum) => kept.files.includes(sum) || device.watch.held.has(fileFact(id, sum)),
          );
          const meant = { ...gist, status: "draft", signer: null, submittedAt: null, files };
          ensure(isDeepStrictEqual(kept, meant), `The copy of ${version.name} is incomplete`);
          giveUp(world, device, version);
          noteVersion(world, device, draft.id, meant);
        },
      });
    },
  },
];

const OTHER_ACTIONS = [
  {
    name: "create",
    weight: 7,
    suits: ({ world, device, projects }) =>
      projects.length > 0 &&
      [...device.watch.shown.values()].filter(({ report }) => report && !isHandedIn(report))
        .length < world.habits.openReports,
    run({ world, device, workspace: { reports }, projects }) {
      const fields = newFields(world, projects);
      const saving = reports
        .create()
        .then((id) => reports.change(id, (stored) => edit(stored, fields)));
      begin(device, saving, {
        find: (screens) => findNewReport(world, screens),
        note: ({ id }) => noteVersion(world, device, id, gistOf({ ...blankReport({}), ...fields })),
      });
    },
  },
  {
    name: "make a project",
    weight: 1,
    run({ world, device, workspace }) {
      const name = world.newText("Site");
      begin(device, workspace.projects.create({ name }), {
        find: async ({ projects }) => (await projects.list()).find((each) => each.name === name),
        note({ id }) {
          world.label(id, "project");
          world.record.projects.set(id, { name, maker: device });
        },
      });
    },
  },
  { name: "sync now", weight: 2, run: ({ workspace }) => workspace.sync.syncNow() },
  {
    name: "sign out",
    weight: 0.6,
    run: ({ device }) => Promise.allSettled([device.app.session.leave()]),
  },
];

/** What the worker must do first, by the phase that the app is in. */
export const WAYS_IN = {
  closed: { name: "open the app", run: ({ device }) => device.open() },
  failed: { name: "open the app", run: ({ device }) => device.app.session.start() },
  signedOut: { name: "sign in", run: ({ device }) => device.signIn() },
};

async function choicesOn(world, device) {
  const workspace = device.workspace();
  const screens = device.screens();
  const projects = (await screens.projects.list()).filter(({ status }) => status === "active");
  const conflicts = (await screens.outbox.list()).filter(({ waysOut }) =>
    waysOut.includes("resolve"),
  );
  const common = { world, device, workspace, projects };
  const scenes = [...device.watch.shown]
    .filter(([, { report }]) => report)
    .map(([id, { version, report }]) => ({
      ...{ ...common, id, version, report, gist: version.gist },
      isInConflict: conflicts.some(({ reportId }) => reportId === id),
      change: (gist, promise) => beginChange(world, device, id, gist, promise),
    }));
  return [
    ...OTHER_ACTIONS.map((action) => ({ ...action, scene: common })),
    ...scenes.flatMap((scene) => REPORT_ACTIONS.map((action) => ({ ...action, scene }))),
  ]
    .filter(({ suits, scene }) => suits?.(scene) ?? true)
    .map((action) => ({ ...action, weight: action.weight * world.habits.liking.get(action.name) }));
}

/** Workers differ, so that some runs are all about one draft's files and others about many reports. */
export const chooseHabits = (random) => ({
  openReports: random.pick([1, 1, 2, 4]),
  switchRate: random.pick([0.05, 0.25, 0.5]),
  // Reports so long that a pull takes several pages.
  isWordy: random.chance(0.04),
  liking: new Map(
    [...REPORT_ACTIONS, ...OTHER_ACTIONS].map(({ name }) => [name, random.pick([0.3, 1, 3])]),
  ),
});

/** Starts one of the actions that the device's screens offer now. */
export async function actInField(world, device) {
  if (device.deed) return;
  const action = device.workspace()
    ? world.random.weighted(await choicesOn(world, device))
    : WAYS_IN[device.phase()];
  world.count("actions", action.name);
  world.trace(device.name, action.name.toUpperCase());
  action.run(action.scene ?? { device });
}
