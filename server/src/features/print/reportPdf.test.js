import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { LANGUAGES, referenceOf, translator } from "@oranota/domain";
import { createFirm } from "@oranota/test/support/firm.js";
import { pdfImages, pdfPages, pdfText, pdfTextBoxes } from "@oranota/test/support/pdf.js";
import {
  draftBody,
  listing,
  sampleEntry,
  sampleFile,
  sliceForm,
  submitReport,
  submittedBody,
} from "@oranota/test/support/samples.js";
import { startServer } from "@oranota/test/support/server.js";
import sharp from "sharp";

const server = await startServer();
after(() => server.close());
const { admin, project, addUser, addProject } = await createFirm(server, {
  name: "Müller & Söhne",
  language: "de",
});
const worker = await addUser({ displayName: "Łukasz Żółć-Muñoz d’Œuvre" });

const pdfOf = ({ id }, language = "en") =>
  worker.must("GET", `/reports/${id}/pdf?language=${language}`);
const material = (description, quantity = "2.5") => ({
  id: randomUUID(),
  description,
  quantity,
  unit: "m",
});
const photo = (bytes) => ({ kind: "photo", bytes });

function assertHas(text, ...parts) {
  for (const part of parts) assert(text.includes(part), `"${part}" is not in: ${text}`);
}

test("the PDF holds the whole report under the names of its day, and no voice note", async () => {
  const site = await addProject(
    { name: "Roof", number: "P-7", customerName: "Linden School", address: "Hof 4, Kassel" },
    [],
  );
  const night = { start: "22:00", end: "06:00", breakMinutes: 0, crossesMidnight: true };
  const report = await submitReport(worker, site.id, {
    type: "assembly",
    description: "Gutter refitted.",
    entries: [
      sampleEntry({ ...night, start: "22:30", end: "01:15", activity: "Sealing" }),
      sampleEntry({ ...night, clockShiftMinutes: -60 }),
    ],
    materials: [material("Zinc gutter")],
    files: [sampleFile("photo"), sampleFile("voice")],
  });
  await admin.must("PATCH", `/projects/${site.id}`, { name: "Renamed" });

  const text = await pdfText(await pdfOf(report));
  assertHas(text, "Müller & Söhne", `Assembly report ${referenceOf(report)}`, "Thu, 04/03/2027");
  assertHas(text, "Project Roof", "P-7", "Linden School", "Hof 4, Kassel", worker.displayName);
  assertHas(text, "22:30–01:15 Sealing – 2 h 45 min", "(next day)", "7 h 0 min", "60 min less");
  assertHas(text, "Total 9 h 45 min", "Zinc gutter 2.5 m", "Gutter refitted.");
  assertHas(text, "Eva Linden 04/03/2027 16:04", "Photo 1 of 1", "Page 1 of");
  assert.doesNotMatch(text, /Renamed|voice/i);
});

test("it is in the firm's language, or in any of the six", async () => {
  const report = await submitReport(worker, project.id, { description: "Дмитрий Γιώργος Şahin" });
  const { headers, body } = await admin.call("GET", `/reports/${report.id}/pdf`);
  assert.equal(headers.get("content-type"), "application/pdf");
  assertHas(headers.get("content-disposition"), `Arbeitszeitbericht_${referenceOf(report)}.pdf`);
  assertHas(await pdfText(body), "Do., 04.03.2027", "Seite 1 von 1");

  for (const language of LANGUAGES) {
    const text = await pdfText(await pdfOf(report, language));
    assertHas(
      text,
      translator(language)("common.reportOfType.worktime"),
      worker.displayName,
      report.description,
    );
    assert.doesNotMatch(text, /common\.|print\.|\ufffd/);
  }
});

test("a character that the font lacks is spelled out or marked, and the mark is explained", async () => {
  const description = "⌀ 22 → ≥ 3 m³\tcafe\u0301 👨‍👩‍👧 王伟 Dich\u00adtung\u200b\u0007";
  const text = await pdfText(await pdfOf(await submitReport(worker, project.id, { description })));
  assertHas(
    text,
    "Ø 22 -> >= 3 m³ café \ufffd \ufffd\ufffd Dichtung ",
    "\ufffd stands for a character",
  );
});

test("long texts, long words and many rows go on over the pages, whole and clear of each other", async () => {
  const numbered = (count, make) => Array.from({ length: count }, (_, index) => make(`(${index})`));
  const texts = ["Q".repeat(490), "Q\n".repeat(90), "QQQQ ".repeat(98), "Q"];
  const report = await submitReport(worker, project.id, {
    type: "assembly",
    description: texts.join(" "),
    entries: numbered(24, (mark) => sampleEntry({ activity: `${texts[mark.at(-2) % 4]} ${mark}` })),
    materials: numbered(200, (mark) => material(`Pipe ${mark}`, "123456789.123456")),
  });
  const pdf = await pdfOf(report);
  const pages = await pdfPages(pdf);
  const letters = (text) => text.match(/Q(?!u)/g).length;
  assert.equal(
    letters(pages.join()),
    letters([report.description, ...report.entries.map(({ activity }) => activity)].join()),
  );
  assertHas(pages.join(), ...numbered(200, (mark) => `Pipe ${mark} 123456789.123456 m`));

  for (const [index, page] of pages.entries()) {
    assertHas(page, referenceOf(report), `Page ${index + 1} of ${pages.length}`);
    if (page.includes("07:00")) assertHas(page, "Time Activity Break (min) Duration");
    if (page.includes("Pipe")) assertHas(page, "Description Quantity Unit");
  }
  for (const boxes of await pdfTextBoxes(pdf)) {
    const overlap = (a, b) =>
      a !== b &&
      a.left < b.right - 1 &&
      b.left < a.right - 1 &&
      a.bottom < b.top &&
      b.bottom < a.top;
    assert.deepEqual(
      boxes.filter(({ left, right, bottom }) => left < 59 || right > 549 || bottom < 30),
      [],
    );
    assert.deepEqual(
      boxes.filter((a) => boxes.some((b) => overlap(a, b))),
      [],
    );
  }
});

test("it says which file has not arrived, was given up or cannot be read, and shows the rest", async () => {
  const files = [
    sampleFile("photo"),
    photo(sampleFile("photo").bytes.subarray(0, 500)),
    sampleFile("photo"),
  ];
  const attachments = files.map(listing);
  const id = randomUUID();
  await worker.must("PUT", `/reports/${id}`, submittedBody(project.id, { attachments }));
  await worker.must("POST", `/reports/${id}/attachments/${attachments[0].id}/give-up`);
  for (const index of [1, 2])
    await worker.must(
      "POST",
      `/reports/${id}/attachments`,
      sliceForm(attachments[index].id, files[index].bytes),
    );

  const pdf = await pdfOf({ id });
  assertHas(
    await pdfText(pdf),
    "Signature The file has not arrived yet.",
    "The file is missing. The file is damaged",
  );
  assert.equal((await pdfImages(pdf)).length, 1);
});

test("a half-filled draft prints as an unsigned draft", async () => {
  const body = draftBody(project.id, {
    type: "assembly",
    entries: [sampleEntry({ end: null })],
    materials: [material("Pipe", null)],
  });
  const text = await pdfText(
    await pdfOf(await worker.must("PUT", `/reports/${randomUUID()}`, body)),
  );
  assertHas(text, "Status Draft", "07:00–…", "Pipe m", "signature is missing");
});

test("a photo is upright in all eight EXIF orientations", async () => {
  // Where the corner that is to be top left lies in the stored picture, by orientation.
  const corners = [
    "northwest",
    "northeast",
    "southeast",
    "southwest",
    "northwest",
    "southwest",
    "southeast",
    "northeast",
  ];
  const plain = (width, height, background) => ({
    create: { width, height, background, channels: 3 },
  });
  const turned = (gravity, index) =>
    sharp(index < 4 ? plain(48, 32, "white") : plain(32, 48, "white"))
      .composite([{ input: plain(16, 16, "black"), gravity }])
      .withMetadata({ orientation: index + 1 })
      .jpeg()
      .toBuffer();
  const files = (await Promise.all(corners.map(turned))).map(photo);
  const [_signature, ...shown] = await pdfImages(
    await pdfOf(await submitReport(worker, project.id, { files })),
  );
  assert.equal(shown.length, 8);
  for (const jpeg of shown) {
    const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
    assert.deepEqual([info.width, info.height, data[0] < 50], [48, 32, true]);
  }
});

test("20 photos of pure noise stay under 7 MB", async () => {
  const raw = { width: 1000, height: 1000, channels: 3 };
  const noise = await sharp(randomBytes(3e6), { raw }).jpeg({ quality: 75 }).toBuffer();
  assert(noise.length * 20 > 10e6);
  const pdf = await pdfOf(
    await submitReport(worker, project.id, { files: Array(20).fill(photo(noise)) }),
  );
  assert(pdf.length > 3e6 && pdf.length < 7e6, `${pdf.length} bytes`);
  assertHas(await pdfText(pdf), "Photo 20 of 20");
});
