import assert from "node:assert/strict";
import { test } from "node:test";
import { TRANSFER } from "@oranota/domain";
import { startStandIn } from "../contract/backends.js";
import { createVirtualClock } from "../support/clock.js";
import { nodeServices, startDevice } from "../support/device.js";
import { sampleFile } from "../support/samples.js";
import { until } from "../support/until.js";
import { writeAndSubmit } from "../support/work.js";

test("a report waits while it is offline, fails while it refuses, and then arrives", async (t) => {
  const { url, worker, project, switches } = await startStandIn(t);
  const { session, workspace } = await startDevice(nodeServices(url), worker);
  t.after(session.stop);
  switches.offline = true;
  const id = await writeAndSubmit(workspace, project.id, { files: [sampleFile("photo", 900_000)] });
  async function stateWith(positions) {
    Object.assign(switches, positions);
    await workspace.sync.syncNow();
    return (await workspace.reports.get(id)).syncState;
  }

  assert.equal(await stateWith({ offline: true }), "pending");
  assert.equal(await stateWith({ offline: false, refusing: true }), "failed");
  switches.refusing = false;
  for (const { item } of await workspace.outbox.list()) await workspace.outbox.retry(item);
  assert.equal(await stateWith({}), "synced");
});

test("a sign-in times out while it is slow", async (t) => {
  const { url, worker, switches } = await startStandIn(t);
  const clock = createVirtualClock();
  const { session } = await startDevice({ ...nodeServices(url), clock });
  t.after(session.stop);
  switches.slow = true;

  let refusal;
  session
    .signIn({ email: worker.email, password: worker.password })
    .catch((error) => (refusal = error));
  await until(() => clock.advance(TRANSFER.callTimeoutMs / 10).then(() => refusal));
  assert.equal(refusal.code, "TIMED_OUT");
});
