import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { copyAnswer, projectsPage, reportsPage } from "@oranota/client/sync/answers.js";
import { TRANSFER } from "@oranota/domain";
import { refusalOf } from "../support/firm.js";
import { draftBody, sampleEntry, submittedBody } from "../support/samples.js";
import { startBackends } from "./backends.js";

const contract = await startBackends();

// What is stored, what is sent, and the outcome. Each letter is one change id of the history.
const OUTCOMES = [
  [null, "draft a", "stored"],
  [null, "submitted abc", "stored"],
  [null, "deleted a", "stored"],
  ["draft ab", "draft ab", "kept"],
  ["draft ab", "draft a", "kept"],
  ["draft ab", "draft abcd", "stored"],
  ["draft ab", "deleted abc", "stored"],
  ["draft ab", "submitted ax", "stored"],
  ["draft ab", "draft ax", "VERSION_CONFLICT"],
  ["draft ab", "draft axy", "VERSION_CONFLICT"],
  ["draft ab", "deleted ax", "VERSION_CONFLICT"],
  ["deleted ab", "deleted ab", "kept"],
  ["deleted ab", "draft a", "kept"],
  ["deleted ab", "draft ax", "VERSION_CONFLICT"],
  ["deleted ab", "submitted ax", "stored"],
  ["submitted ab", "submitted ab", "kept"],
  ["submitted ab", "draft a", "kept"],
  ["submitted ab", "draft abc", "REPORT_SUBMITTED"],
  ["submitted ab", "submitted ax", "REPORT_SUBMITTED"],
  ["submitted ab", "deleted abc", "REPORT_SUBMITTED"],
  ["reviewed ab", "submitted ab", "kept"],
  ["reviewed ab", "draft abc", "REPORT_REVIEWED"],
  ["reviewed ab", "submitted ax", "REPORT_REVIEWED"],
  ["reviewed ab", "deleted abc", "REPORT_REVIEWED"],
];

async function send({ worker, project, review }, id, version) {
  const [status, letters] = version.split(" ");
  const history = [...letters];
  if (status === "deleted") return worker.call("DELETE", `/reports/${id}`, { history });
  const body = (status === "draft" ? draftBody : submittedBody)(project.id, { history });
  const answer = await worker.call("PUT", `/reports/${id}`, body);
  if (status === "reviewed") await review(id);
  return answer;
}

const versionOf = ({ status = "deleted", history }) => `${status} ${history.join("")}`;

async function pull({ worker }, since = "") {
  const page = await worker.must("GET", `/reports?since=${since}`);
  reportsPage.parse(page);
  return { ...page, versions: [...page.reports, ...page.deleted].map(versionOf) };
}

contract("every write is judged by the histories and the stored status", async (backend) => {
  for (const [before, sent, outcome] of OUTCOMES) {
    const id = randomUUID();
    const which = `${sent} onto ${before}`;
    const after = outcome === "stored" ? sent : before;
    const { cursor } = await pull(backend);
    if (before) await send(backend, id, before);

    const answer = await send(backend, id, sent);
    if (outcome !== "stored" && outcome !== "kept") {
      assert.equal(await refusalOf(answer), outcome, which);
      assert.equal(versionOf(copyAnswer(id).parse(answer.body.error.details.stored)), after, which);
    } else if (after.startsWith("deleted")) {
      assert.equal(answer.status, 204, which);
      assert.ok(answer.headers.get(TRANSFER.stampHeader), which);
    } else {
      assert.equal(versionOf(copyAnswer(id).parse(answer.body)), after, which);
    }
    assert.deepEqual((await pull(backend, cursor)).versions, [after], which);
  }
});

contract(
  "a draft may be half filled, and a submission must pass every rule",
  async ({ worker, project }) => {
    const path = `/reports/${randomUUID()}`;
    const refusalFor = (body) => refusalOf(worker.call("PUT", path, body));
    const entries = [sampleEntry(), sampleEntry({ end: null })];
    assert.equal(await refusalFor(submittedBody(project.id, { entries })), "REPORT_INCOMPLETE");
    assert.equal(
      await refusalFor(submittedBody(project.id, { signature: null })),
      "REPORT_INCOMPLETE",
    );
    assert.equal(await refusalFor(draftBody(project.id, { date: "2027-02-30" })), "INVALID_INPUT");
    assert.equal(await refusalFor(draftBody(randomUUID())), "PROJECT_NOT_FOUND");
    assert.equal(await refusalOf(worker.call("GET", path)), "NOT_FOUND");

    await worker.must("PUT", path, draftBody(project.id, { entries, totalMinutes: 9999 }));
    const { totalMinutes, projectName, userId, receivedAt } = await worker.must("GET", path);
    assert.deepEqual(
      [totalMinutes, projectName, userId, receivedAt],
      [510, project.name, worker.id, null],
    );
  },
);

contract(
  "a pull brings only news, and everything for a cursor from a lost state",
  async (backend) => {
    const [first, second] = [randomUUID(), randomUUID()];
    await send(backend, first, "submitted a");
    await send(backend, second, "draft b");
    const { cursor } = await pull(backend);
    await send(backend, second, "draft b");
    assert.deepEqual((await pull(backend, cursor)).versions, []);

    await backend.review(first);
    const news = await pull(backend, cursor);
    assert.deepEqual([news.full, news.versions], [false, ["reviewed a"]]);

    const all = await pull(backend, "2.000000000000");
    assert.deepEqual([all.full, all.versions.sort()], [true, ["draft b", "reviewed a"]]);
  },
);

contract(
  "a project is created once, for its creator, and is pulled",
  async ({ worker, project }) => {
    const { cursor } = await worker.must("GET", "/projects");
    const id = randomUUID();
    const created = await worker.must("PUT", `/projects/${id}`, {
      name: " Roof ",
      lat: 51.3,
      lng: 9.5,
    });
    assert.deepEqual(
      [created.name, created.lat, created.assignedUserIds],
      ["Roof", 51.3, [worker.id]],
    );
    assert.deepEqual(await worker.must("PUT", `/projects/${id}`, { name: "Other" }), created);

    const page = await worker.must("GET", `/projects?since=${cursor}`);
    projectsPage.parse(page);
    assert.deepEqual(page.projects, [created]);
    assert.deepEqual(page.visibleIds, [project.id, id].sort());
  },
);
