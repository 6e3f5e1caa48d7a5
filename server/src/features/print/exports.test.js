import assert from "node:assert/strict";
import { once } from "node:events";
import { get } from "node:http";
import { buffer } from "node:stream/consumers";
import { after, test } from "node:test";
import { LANGUAGES, referenceOf } from "@oranota/domain";
import { copyReport } from "@oranota/test/support/archive.js";
import { csvRows } from "@oranota/test/support/csv.js";
import { until } from "@oranota/test/support/until.js";
import { createFirm, refusalOf } from "@oranota/test/support/firm.js";
import { pdfPages, pdfText } from "@oranota/test/support/pdf.js";
import { sampleEntry, submitReport } from "@oranota/test/support/samples.js";
import { startServer } from "@oranota/test/support/server.js";

const server = await startServer({ logger: false });
after(() => server.close());

async function newOffice(options) {
  const firm = await createFirm(server, options);
  return {
    ...firm,
    submit: (fields, person = firm.worker) => submitReport(person, firm.project.id, fields),
    download: (path) => firm.admin.must("GET", `/admin/${path}`),
  };
}

test("a German CSV opens in Excel: byte-order mark, semicolons, decimal comma and quotes", async () => {
  const { admin, worker, addProject } = await newOffice({ language: "de" });
  const project = await addProject({ name: 'Halle "Süd"', customerName: "Müller; Söhne" }, []);
  const report = await submitReport(worker, project.id, {
    description: "Erste Zeile\nZweite Zeile",
  });

  const { headers, body } = await admin.call(
    "GET",
    "/admin/reports.csv?from=2027-03-04&to=2027-03-04",
  );
  assert.equal(headers.get("content-type"), "text/csv; charset=utf-8");
  assert.equal(
    headers.get("content-disposition"),
    'attachment; filename="Berichte_2027-03-04_2027-03-04.csv"',
  );
  const [head, ...rows] = body.toString().split("\r\n");
  assert(head.startsWith("\ufeffNummer;Datum;Monteur;"));
  assert.deepEqual(rows, [
    `${referenceOf(report)};2027-03-04;Jan Kowal;${worker.email};"Halle ""Süd""";;"Müller; Söhne";` +
      `Arbeitszeit;Abgegeben;510;8,5;"Erste Zeile\nZweite Zeile";;Eva Linden`,
    "",
  ]);
});

test("every language has its headers, with and without rows", async () => {
  const { submit, download } = await newOffice();
  await submit();
  for (const language of LANGUAGES) {
    const rowsOf = async (path) =>
      csvRows(await download(`${path}language=${language}`), language === "en" ? "," : ";");
    const rows = [...(await rowsOf("reports.csv?")), ...(await rowsOf("times.csv?"))];
    assert.equal(rows.length, 2);
    assert.doesNotMatch(JSON.stringify(rows), /common\.|print\./);
    assert.deepEqual(await rowsOf("times.csv?to=2020-01-01&"), []);
  }
});

test("what users typed never becomes a formula", async () => {
  const { submit, download } = await newOffice();
  const typed = ["=1+1", "+49 561", "-2 screws", "@home", " =1+1", "\t=1+1", "\n=1+1"];
  await submit({ entries: typed.map((activity) => sampleEntry({ activity })) });
  assert.deepEqual(
    csvRows(await download("times.csv")).map(({ Activity }) => Activity),
    typed.map((text) => `'${text.trim()}`),
  );
});

test("the times CSV counts nights by the time that passed, on the date that they start", async () => {
  const { submit, download } = await newOffice();
  const nights = [
    ["2027-03-01", "22:30", "01:15", 0],
    ["2027-03-27", "22:00", "06:00", -60],
    ["2026-10-24", "22:00", "06:00", 60],
  ];
  for (const [date, start, end, clockShiftMinutes] of nights) {
    const entry = sampleEntry({
      start,
      end,
      clockShiftMinutes,
      crossesMidnight: true,
      breakMinutes: null,
    });
    await submit({ date, entries: [entry] });
  }
  assert.deepEqual(
    csvRows(await download("times.csv")).map((row) =>
      [row.Date, row["Break (min)"], row["Clock change (min)"], row.Minutes, row.Hours].join(" "),
    ),
    ["2026-10-24 0 60 540 9", "2027-03-01 0 0 165 2.75", "2027-03-27 0 -60 420 7"],
  );
});

test("three reports of 20 minutes add up to an hour", async () => {
  const { submit, download } = await newOffice();
  for (const date of ["2027-03-01", "2027-03-02", "2027-03-03"])
    await submit({ date, entries: [sampleEntry({ end: "07:20", breakMinutes: 0 })] });
  assert.deepEqual(
    csvRows(await download("reports.csv")).map(({ Minutes }) => Minutes),
    ["20", "20", "20"],
  );
  const durations = (await pdfText(await download("times.pdf"))).match(/\d+ h \d+ min/g);
  assert.deepEqual(durations, ["0 h 20 min", "0 h 20 min", "0 h 20 min", "1 h 0 min"]);
});

test("the timesheet has an overview, then each worker's own pages, namesakes apart", async () => {
  const { admin, worker, addUser, submit, download } = await newOffice();
  const namesake = await addUser();
  await submit({ entries: Array.from({ length: 30 }, () => sampleEntry()) });
  await submit({ date: "2027-03-05" }, namesake);
  await submit({ date: "2027-03-06" }, admin);
  await submit({ date: "2027-04-01" }, admin);

  const pages = await pdfPages(await download("times.pdf?from=2027-03-01&to=2027-03-31"));
  assert.match(pages[0], /Timesheet 01\/03\/2027 – 31\/03\/2027/);
  assert.match(
    pages[0],
    /Anna Berger 1 8 h 30 min Jan Kowal 1 255 h 0 min Jan Kowal 1 8 h 30 min Total 272 h 0 min/,
  );
  assert.deepEqual(
    pages
      .slice(1)
      .map((page) => [/\S+@\S+/.exec(page)[0], /Total (.+? min)/.exec(page)?.[1], page.slice(-6)]),
    [
      [admin.email, "8 h 30 min", "1 of 1"],
      [worker.email, undefined, "1 of 2"],
      [worker.email, "255 h 0 min", "2 of 2"],
      [namesake.email, "8 h 30 min", "1 of 1"],
    ],
  );
  assert.match(
    await pdfText(await download("times.pdf?status=reviewed")),
    /Status Reviewed .*No report matches/,
  );
});

test("a large export", async (t) => {
  const { admin, submit } = await newOffice();
  const entries = Array.from({ length: 10 }, () => sampleEntry({ activity: "ż".repeat(500) }));
  // 20,010 rows and 20 MB: more than the sockets' buffers take.
  await copyReport(server.pool, (await submit({ entries })).id, { count: 2000, days: 3 });

  async function startReading() {
    const headers = { authorization: `Bearer ${admin.accessToken}` };
    const [response] = await once(
      get(`${server.url}/admin/times.csv`, { headers, agent: false }),
      "response",
    );
    return response;
  }

  await t.test("is refused as a timesheet, with the reason", async () => {
    assert.equal(await refusalOf(admin.call("GET", "/admin/times.pdf")), "TOO_MANY_ROWS");
  });

  await t.test("holds no database connection for a reader who stalls or is gone", async () => {
    const [stalled, gone] = [await startReading(), await startReading()];
    gone.destroy();
    const busy = `SELECT FROM pg_stat_activity WHERE datname = current_database()
      AND backend_type = 'client backend' AND state <> 'idle' AND pid <> pg_backend_pid()`;
    await until(async () => (await server.pool.query(busy)).rowCount === 0);
    assert.equal(csvRows(await buffer(stalled)).length, 20_010);
  });

  await t.test("fails as a download if the database fails, and never looks complete", async () => {
    const response = await startReading();
    await server.pool.query("ALTER TABLE reports RENAME TO away");
    t.after(() => server.pool.query("ALTER TABLE away RENAME TO reports"));
    await assert.rejects(buffer(response), /aborted/);
    assert.equal(await refusalOf(admin.call("GET", "/admin/times.csv")), "SERVER_ERROR");
  });
});
