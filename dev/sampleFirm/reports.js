import { randomUUID } from "node:crypto";
import { localTimestamp } from "@oranota/domain";
import { draftBody, listing, sampleEntry, sliceForm } from "@oranota/test/support/samples.js";
import { drawSignature } from "./pictures.js";

// Start, end and break of each entry.
const SHIFTS = [
  ["07:00 16:00 30"],
  ["07:00 12:00 15", "12:30 16:15 0"],
  ["07:30 16:30 45"],
  ["06:45 11:30 0", "12:00 15:00 0"],
  ["08:00 14:30 30"],
].map((shift) => shift.map((entry) => entry.split(" ")));

const pick = (list, turn) => list[turn % list.length];

function workOf({ project, turn, date }) {
  const isAssembly = turn % 3 !== 1;
  const entries = pick(SHIFTS, turn).map(([start, end, pause], index) =>
    sampleEntry({
      start,
      end,
      breakMinutes: Number(pause),
      activity: pick(project.activities, turn + index),
    }),
  );
  const materials = [turn, turn + 1].map((each) => {
    const [quantity, unit, description] = pick(project.materials, each);
    return { id: randomUUID(), description, quantity: String(quantity * (1 + (turn % 2))), unit };
  });
  return isAssembly
    ? { type: "assembly", date, entries, materials, description: pick(project.remarks, turn) }
    : { type: "worktime", date, entries };
}

function filesOf({ project, turn, voiceNotes }) {
  const photos = project.photos.slice(0, pick([2, 0, 1, 3, 0, 0], turn));
  return [
    ...photos.map((bytes) => ({ kind: "photo", bytes })),
    ...(turn % 3 === 0 ? [pick(voiceNotes, turn)] : []),
  ];
}

/** Sends a day's report as a phone would, and gives its id. `day.turn` is what makes days differ. */
export async function sendReport(fitter, day) {
  const { project, isDraft, signedAt } = day;
  const id = randomUUID();
  const signerName = project.contacts[0].name;
  const files = filesOf(day);
  if (!isDraft)
    files.unshift({ kind: "signature", bytes: await drawSignature(signerName, day.turn) });
  const attachments = files.map(listing);
  const submission = !isDraft && {
    status: "submitted",
    submittedAt: signedAt.toISOString(),
    signature: {
      id: randomUUID(),
      signerName,
      signedAt: localTimestamp(signedAt),
      attachmentId: attachments[0].id,
    },
  };

  await fitter.must(
    "PUT",
    `/reports/${id}`,
    draftBody(project.id, { ...workOf(day), attachments, ...submission }),
  );
  for (const [index, { bytes }] of files.entries())
    await fitter.must(
      "POST",
      `/reports/${id}/attachments`,
      sliceForm(attachments[index].id, bytes),
    );
  return id;
}
