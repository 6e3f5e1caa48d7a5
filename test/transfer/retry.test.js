import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@oranota/domain";
import { writeAndSubmit, writeDraft } from "../support/work.js";
import { CUT, page, refusal } from "./gateway.js";
import { EVERYTHING, MINUTE, PUT_REPORT, SECOND, transferRig } from "./rig.js";

const setUp = transferRig();
const BUSY = refusal(503, "UNAVAILABLE");

async function setUpWithQueuedReport(t) {
  const world = await setUp(t);
  world.phone.goOffline();
  return { ...world, id: await writeAndSubmit(world.phone.workspace, world.project.id) };
}

test("Missed trigger: after two hours offline, a link that returns unannounced is used within a minute", async (t) => {
  const { phone, id } = await setUpWithQueuedReport(t);
  await phone.wait(120 * MINUTE);
  assert.equal(await phone.badge(id), "pending");
  phone.gateway.mend();
  await phone.wait(MINUTE);
  assert.equal(await phone.badge(id), "synced");
});

for (const answer of [BUSY, refusal(408, "REQUEST_TIMEOUT"), refusal(429, "TOO_MANY_REQUESTS")]) {
  test(`Retry never fires: after one ${answer.statusCode} the report goes 30 s later`, async (t) => {
    const { phone, id } = await setUpWithQueuedReport(t);
    await phone.goOnline([PUT_REPORT, answer, 1]);
    await phone.wait(29 * SECOND);
    assert.equal(await phone.badge(id), "pending");
    await phone.wait(SECOND);
    assert.equal(await phone.badge(id), "synced");
  });
}

test("the waits are 30 s, 2 min and 10 min; then it shows failed until the app is opened again", async (t) => {
  const { phone, id } = await setUpWithQueuedReport(t);
  const start = phone.clock.now();
  const seconds = [];
  await phone.goOnline([
    PUT_REPORT,
    () => seconds.push((phone.clock.now() - start) / SECOND) && BUSY,
  ]);
  await phone.wait(25 * MINUTE);
  assert.deepEqual(seconds, [0, 30, 150, 750]);
  assert.equal(await phone.badge(id), "failed");
  assert.deepEqual((await phone.waiting())[0].waysOut, ["retry"]);

  phone.gateway.mend();
  await phone.open();
  assert.equal(await phone.badge(id), "synced");
});

test("a server that comes back restarts what had failed", async (t) => {
  const { phone, id } = await setUpWithQueuedReport(t);
  await phone.goOnline([EVERYTHING, BUSY]);
  await phone.wait(13 * MINUTE);
  assert.equal(await phone.badge(id), "failed");
  phone.gateway.mend();
  await phone.wait(45 * SECOND);
  assert.equal(await phone.badge(id), "synced");
});

test("Stuck queue: a refused report and a kill in mid-request hold up nothing else", async (t) => {
  const { phone, project, id: a, assertDelivered } = await setUpWithQueuedReport(t);
  const b = await writeAndSubmit(phone.workspace, project.id);
  const c = await writeAndSubmit(phone.workspace, project.id);
  const kill = (pass) =>
    pass()
      .then(phone.session.stop)
      .then(() => CUT);
  await phone.goOnline(
    [new RegExp(a), refusal(422, "REPORT_INCOMPLETE")],
    [new RegExp(b), kill, 1],
  );
  await phone.open();

  await assertDelivered(b, 1);
  await assertDelivered(c, 1);
  assert.deepEqual(await Promise.all([a, b, c].map(phone.badge)), ["failed", "synced", "synced"]);
  const [{ code, waysOut }] = await phone.waiting(a);
  assert.deepEqual([code, waysOut], ["REPORT_INCOMPLETE", ["retry", "reopen"]]);

  phone.gateway.mend();
  await phone.workspace.refusals.reopen(a);
  await phone.syncNow();
  const { status, signature, syncState } = await phone.report(a);
  assert.deepEqual([status, signature, syncState], ["draft", null, "synced"]);
});

for (const [name, answer] of [
  ["drops", CUT],
  ["answers with its own page", page(403)],
]) {
  test(`a report that a firewall always ${name} waits alone`, async (t) => {
    const { phone, project, id } = await setUpWithQueuedReport(t);
    const other = await writeAndSubmit(phone.workspace, project.id);
    await phone.goOnline([new RegExp(id), answer]);
    assert.deepEqual(await Promise.all([id, other].map(phone.badge)), ["pending", "synced"]);
    assert.equal((await phone.waiting(id))[0].dueAt, phone.clock.now() + 30 * SECOND);
  });
}

test("one dropped pull does not stop the engine", async (t) => {
  const { phone, worker, addProject } = await setUp(t);
  await addProject({ name: "Roof repair" }, [worker]);
  phone.gateway.on(/^GET \/projects/, CUT, 1);
  await phone.wait(30 * SECOND);
  assert.equal(phone.workspace.sync.state.get().connection, "online");
  assert.equal((await phone.workspace.projects.list()).length, 2);
});

test("Captive portal: nothing is synced or failed, projects stay, and nobody is signed out", async (t) => {
  const { phone, project, worker } = await setUp(t);
  const deleted = await writeDraft(phone.workspace, project.id);
  await phone.settle();
  phone.goOffline();
  await phone.workspace.reports.remove(deleted);
  const id = await writeAndSubmit(phone.workspace, project.id);

  const foreignJson = {
    statusCode: 200,
    headers: { "content-type": "application/json" },
    rawPayload: "{}",
  };
  for (const answer of [...[200, 204, 302, 401, 409, 502].map(page), foreignJson]) {
    await phone.goOnline([EVERYTHING, answer]);
    await phone.wait(2 * MINUTE);
    assert.deepEqual(
      (await phone.waiting()).map(({ isFailed }) => isFailed),
      [false, false, false],
    );
    assert.equal(phone.workspace.sync.state.get().connection, "unreachable");
  }
  assert.equal((await phone.workspace.projects.list()).length, 1);

  phone.gateway.mend();
  await phone.wait(45 * SECOND);
  assert.equal(await phone.badge(id), "synced");
  assert.equal((await worker.call("GET", `/reports/${deleted}`)).status, 404);
});

test("Device clock trusted: a retry planned a year ahead still runs, and the server's time counts", async (t) => {
  const { phone, project } = await setUp(t);
  phone.goOffline();
  phone.clock.jump(365 * DAY_MS);
  const id = await writeAndSubmit(phone.workspace, project.id);
  await phone.goOnline([PUT_REPORT, BUSY, 1]);
  phone.clock.jump(-365 * DAY_MS);
  await phone.wait(30 * SECOND);

  const { syncState, receivedAt } = await phone.report(id);
  assert.equal(syncState, "synced");
  assert(Math.abs(Date.parse(receivedAt) - Date.now()) < DAY_MS);
});
