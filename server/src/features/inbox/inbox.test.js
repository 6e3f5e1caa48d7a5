import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { addDays } from "@oranota/domain";
import { copyReport } from "@oranota/test/support/archive.js";
import { csvRows } from "@oranota/test/support/csv.js";
import { createFirm, refusalOf } from "@oranota/test/support/firm.js";
import {
  draftBody,
  sampleEntry,
  sampleFile,
  submitReport,
  submittedBody,
} from "@oranota/test/support/samples.js";
import { startServer } from "@oranota/test/support/server.js";
import fc from "fast-check";

// West of Greenwich, a work date that passed through UTC would show as the day before.
process.env.TZ = "America/New_York";

const server = await startServer();
after(() => server.close());

async function wholeInbox(admin, query = "", betweenPages) {
  const reports = [];
  for (let cursor = ""; cursor !== null; await betweenPages?.()) {
    const page = await admin.must("GET", `/admin/reports?${query}${cursor && `&cursor=${cursor}`}`);
    reports.push(...page.reports);
    cursor = page.nextCursor;
  }
  return reports;
}

const sum = (numbers) => numbers.reduce((total, number) => total + Number(number), 0);

test("the inbox holds whole reports, and only those that its own firm has received", async () => {
  const [{ admin, worker, project }, other] = [await createFirm(server), await createFirm(server)];
  const report = await submitReport(worker, project.id, { files: [sampleFile("voice")] });
  await worker.must("PUT", `/reports/${randomUUID()}`, draftBody(project.id));
  await worker.must(
    "PUT",
    `/reports/${randomUUID()}`,
    submittedBody(project.id, { status: "signed" }),
  );

  assert.deepEqual(await wholeInbox(admin), [report]);
  assert.deepEqual(await wholeInbox(other.admin, `userId=${worker.id}`), []);
  for (const query of ["status=draft", "to=2027-02-30", "from=2027-03-31&to=2027-03-01"])
    assert.equal(await refusalOf(admin.call("GET", `/admin/reports?${query}`)), "INVALID_INPUT");
});

test("blank filters, and the type of a body that is not there, do no harm", async () => {
  const { admin, worker, project } = await createFirm(server);
  const report = await submitReport(worker, project.id);
  assert.deepEqual(await wholeInbox(admin, "from=&to=&userId=&status=&cursor="), [report]);

  for (const type of ["application/json", "application/x-www-form-urlencoded"]) {
    const answer = await fetch(`${server.url}/reports/${report.id}/review`, {
      method: "POST",
      headers: { authorization: `Bearer ${admin.accessToken}`, "content-type": type },
    });
    assert.equal((await answer.json()).status, "reviewed");
  }
});

test("paging shows each report once, newest first, while others arrive and are reviewed", async () => {
  const { admin, worker, project } = await createFirm(server);
  await copyReport(server.pool, (await submitReport(worker, project.id)).id, {
    count: 99,
    days: 3,
  });
  const before = await wholeInbox(admin);
  const dates = before.map(({ date }) => date);
  assert.equal(new Set(before.map(({ id }) => id)).size, 100);
  assert.deepEqual(dates, dates.toSorted().reverse());

  const paged = await wholeInbox(admin, "status=submitted", async () => {
    await submitReport(worker, project.id, { date: "2027-04-01" });
    await admin.must("POST", `/reports/${before[49].id}/review`);
  });
  assert.deepEqual(paged, before);
});

test("the filters offer archived projects and deactivated workers too, by alphabet", async () => {
  const { admin, worker, project } = await createFirm(server);
  await admin.must("PATCH", `/projects/${project.id}`, { status: "archived" });
  await admin.must("PATCH", `/users/${worker.id}`, { active: false });
  await admin.must("PATCH", "/me", { displayName: "Éva Berger" });
  assert.deepEqual(await admin.must("GET", "/admin/filters"), {
    projects: [{ id: project.id, name: "Heating plant", number: "P-104", status: "archived" }],
    users: [
      { id: admin.id, displayName: "Éva Berger", active: true },
      { id: worker.id, displayName: "Jan Kowal", active: false },
    ],
  });
});

// Three whole weeks around a New Year that falls into the old year's week 53.
const WEEKS = ["2026-W52", "2026-W53", "2027-W01"];
const DATES = Array.from({ length: 21 }, (_, day) => addDays("2026-12-21", day));

const clockTime = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);

const shifts = fc.record({
  startsAt: fc.nat(1439),
  minutes: fc.integer({ min: 61, max: 960 }),
  breakMinutes: fc.nat(90),
  clockShiftMinutes: fc.constantFrom(0, 0, 0, -60, 60),
});

function entryOf({ startsAt, minutes, breakMinutes, clockShiftMinutes }) {
  const endsAt = startsAt + minutes + breakMinutes - clockShiftMinutes;
  const [start, end] = [startsAt, endsAt].map(clockTime);
  return sampleEntry({
    start,
    end,
    breakMinutes,
    clockShiftMinutes,
    crossesMidnight: endsAt >= 1440,
  });
}

function minutesBy(rows, keyOf, minutesOf) {
  const sums = {};
  for (const row of rows) sums[keyOf(row)] = (sums[keyOf(row)] ?? 0) + Number(minutesOf(row));
  return sums;
}

test("inbox, both CSVs and statistics agree to the minute on random reports and filters", async () => {
  const { admin, worker, project, addUser, addProject } = await createFirm(server);
  const people = [admin, worker, await addUser()];
  const projectIds = [project.id, (await addProject({ name: "Roof" }, [])).id];
  const fields = {
    userId: fc.constantFrom(...people.map(({ id }) => id)),
    projectId: fc.constantFrom(...projectIds),
    status: fc.constantFrom("submitted", "reviewed"),
  };
  const dates = fc.constantFrom(...DATES);
  const plans = fc.record({
    ...fields,
    id: fc.noBias(fc.uuid()),
    date: dates,
    type: fc.constantFrom("worktime", "assembly"),
    description: fc.string({ unit: fc.constantFrom(...'a,;"\n\r=') }).map((text) => `${text}.`),
    worked: fc.array(shifts, { minLength: 1, maxLength: 4 }),
  });
  const all = fc.sample(plans, { seed: 25, numRuns: 120 });
  for (const { id, userId, projectId, status, worked, ...content } of all) {
    const body = submittedBody(projectId, { ...content, entries: worked.map(entryOf) });
    await people.find((person) => person.id === userId).must("PUT", `/reports/${id}`, body);
    if (status === "reviewed") await admin.must("POST", `/reports/${id}/review`);
  }

  async function agree(filter) {
    const { from = "", to = "9", ...exact } = filter;
    const expected = all
      .filter(({ date }) => from <= date && date <= to)
      .filter((plan) => Object.keys(exact).every((field) => plan[field] === exact[field]));
    const minutesOf = ({ worked }) => sum(worked.map(({ minutes }) => minutes));
    const totalMinutes = sum(expected.map(minutesOf));
    const same = (rows, [key, minutes], keyOf) =>
      assert.deepEqual(
        minutesBy(
          rows,
          (row) => row[key],
          (row) => row[minutes],
        ),
        minutesBy(expected, keyOf, minutesOf),
      );
    const query = new URLSearchParams(filter);
    const get = (path) => admin.must("GET", `/admin/${path}?${query}`);

    same(await wholeInbox(admin, query), ["id", "totalMinutes"], ({ id }) => id);
    assert.deepEqual(await get("reports/totals"), { count: expected.length, totalMinutes });

    const [reports, times] = [csvRows(await get("reports.csv")), csvRows(await get("times.csv"))];
    assert.equal(reports.length, expected.length);
    assert.equal(times.length, sum(expected.map(({ worked }) => worked.length)));
    for (const rows of [reports, times]) same(rows, ["Date", "Minutes"], ({ date }) => date);

    const { byProject, byWorker, byWeek, ...totals } = await get("statistics");
    const count = (type) => expected.filter((plan) => plan.type === type).length;
    same(byProject, ["projectId", "minutes"], ({ projectId }) => projectId);
    same(byWorker, ["userId", "minutes"], ({ userId }) => userId);
    same(byWeek, ["week", "minutes"], ({ date }) => WEEKS[Math.floor(DATES.indexOf(date) / 7)]);
    assert.deepEqual(totals, {
      totalMinutes,
      countByType: { worktime: count("worktime"), assembly: count("assembly") },
    });
  }

  const filters = fc
    .record({ ...fields, from: dates, to: dates })
    .filter(({ from, to }) => from <= to)
    .chain((full) => fc.subarray(Object.entries(full)).map(Object.fromEntries));
  await fc.assert(fc.asyncProperty(filters, agree), { seed: 25, numRuns: 50, examples: [[{}]] });
});
