// What the admin does. The office has a sound line, so each action is known to have happened.
import { ADMIN, WORKER } from "./dataCenter.js";
import { ensure } from "./record.js";
import { surveyServer } from "./serverChecks.js";

async function call({ dataCenter }, request) {
  const response = await dataCenter.serve(request, {}, (answer) => answer);
  ensure(response.statusCode < 300, `The office's ${request.url} was refused: ${response.body}`);
  return response.json();
}

async function asAdmin(world, ...requests) {
  const { email, password } = ADMIN;
  const signIn = { method: "POST", url: "/auth/login", payload: { email, password } };
  const headers = { authorization: `Bearer ${(await call(world, signIn)).accessToken}` };
  for (const [method, url, payload] of requests)
    await call(world, { method, url, payload, headers });
  await surveyServer(world);
}

export async function addFirstProject(world) {
  const id = world.random.uuid();
  const name = world.newText("Site");
  world.label(id, "project");
  world.record.projects.set(id, { name });
  await asAdmin(
    world,
    ["PUT", `/projects/${id}`, { name }],
    ["PATCH", `/projects/${id}`, { assignedUserIds: [WORKER.id] }],
  );
}

const projectEdit = (name, suits, changeOf) => ({
  name,
  weight: 1,
  targets: ({ projects }) => projects.filter(suits),
  async run(world, { id }) {
    const { office, projects } = world.record;
    const change = changeOf(world);
    const { isAssigned, ...fields } = change;
    if ("isAssigned" in change) fields.assignedUserIds = isAssigned ? [WORKER.id] : [];
    await asAdmin(world, ["PATCH", `/projects/${id}`, fields]);
    office.edits.set(id, { ...office.edits.get(id), ...change });
    // A device is meant to drop a project that was taken from the worker.
    if (isAssigned === false) projects.get(id).maker = null;
  },
});

const ACTIONS = [
  {
    name: "review",
    weight: 5,
    targets: ({ reports }) => reports.filter(({ status }) => status === "submitted"),
    async run(world, { id }) {
      await asAdmin(world, ["POST", `/reports/${id}/review`, {}]);
      world.record.office.reviewed.add(id);
    },
  },
  projectEdit("rename a project", Boolean, ({ newText }) => ({ name: newText("Site") })),
  projectEdit(
    "archive a project",
    ({ status }) => status === "active",
    () => ({ status: "archived" }),
  ),
  projectEdit(
    "unassign",
    ({ isAssigned }) => isAssigned,
    () => ({ isAssigned: false }),
  ),
  projectEdit(
    "assign again",
    ({ isAssigned }) => !isAssigned,
    () => ({ isAssigned: true }),
  ),
];

export async function actInOffice(world) {
  const action = world.random.weighted(ACTIONS);
  const target = world.random.pick(action.targets(await world.dataCenter.contents()));
  if (!target) return;
  world.count("actions", action.name);
  world.trace("office", `${action.name.toUpperCase()} ${target.id}`);
  await action.run(world, target);
}
