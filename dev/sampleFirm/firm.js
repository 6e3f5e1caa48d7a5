import { randomUUID } from "node:crypto";
import { addDays, calendarDate } from "@oranota/domain";
import { createOrganization } from "@oranota/server/src/features/users/invitations.js";
import { caller, codeIn, insisting } from "@oranota/test/support/firm.js";
import { documentForm } from "@oranota/test/support/samples.js";
import { FIRM_NAME, FITTERS, NEWCOMER, OFFICE, PASSWORD } from "../logins.js";
import { writeDocument } from "./documents.js";
import { drawPhotos } from "./pictures.js";
import { PROJECTS } from "./projects.js";
import { sendReport } from "./reports.js";
import { humVoiceNote } from "./voiceNotes.js";

const DAYS = 32;
const UNREVIEWED_DAYS = 4;

async function accept(url, { invitationUrl }) {
  const link = { code: codeIn(invitationUrl), password: PASSWORD };
  const { user, accessToken } = await insisting(caller(url))(
    "POST",
    "/auth/accept-invitation",
    link,
  );
  return { ...user, must: insisting(caller(url, accessToken)) };
}

async function addProject(admin, project, crew) {
  const id = randomUUID();
  const path = `/projects/${id}`;
  await admin.must("PUT", path, project.fields);
  await admin.must("PATCH", path, {
    status: project.endedDaysAgo ? "archived" : "active",
    assignedUserIds: crew.map((person) => person.id),
  });
  for (const contact of project.contacts)
    await admin.must("PUT", `${path}/contacts/${randomUUID()}`, contact);
  for (const [title, lines] of Object.entries(project.documents)) {
    const content = await writeDocument(title, project.fields, lines);
    await admin.must(
      "POST",
      `${path}/documents`,
      documentForm({ title, fileName: `${title}.pdf`, content }),
    );
  }
  return { ...project, id, photos: await drawPhotos(project.scene) };
}

const isWeekend = (date) => [0, 6].includes(new Date(date).getUTCDay());

/** Plays the last weeks of a small firm through the HTTP interface of `server`. */
export async function fillFirm(server) {
  const now = server.clock.now();
  const first = await createOrganization(server, { name: FIRM_NAME, language: "en", ...OFFICE });
  const admin = await accept(server.url, first);
  const invite = async (person) => accept(server.url, await admin.must("POST", "/users", person));
  const [newcomer, ...fitters] = await Promise.all([NEWCOMER, ...FITTERS].map(invite));
  const voiceNotes = await Promise.all([9, 17].map(humVoiceNote));
  const projects = [];
  for (const project of PROJECTS)
    projects.push(await addProject(admin, project, [newcomer, ...fitters]));

  for (let daysAgo = DAYS; daysAgo >= 0; daysAgo--) {
    const date = addDays(calendarDate(now), -daysAgo);
    const running = projects.filter(({ endedDaysAgo = 0 }) => daysAgo >= endedDaysAgo);
    for (const [index, fitter] of fitters.entries()) {
      if (isWeekend(date) && daysAgo > 0) continue;
      const turn = daysAgo + index * 3;
      server.clock.time = new Date(Math.min(now, new Date(`${date}T16:${40 + (turn % 19)}`)));
      // Each stays on a site for some days, and the first is still writing today's report.
      const project = running[(Math.floor(daysAgo / 4) + index) % running.length];
      const isDraft = daysAgo === 0 && index === 0;
      const day = { date, project, turn, isDraft, voiceNotes, signedAt: server.clock.time };
      const id = await sendReport(fitter, day);
      if (daysAgo > UNREVIEWED_DAYS) await admin.must("POST", `/reports/${id}/review`);
    }
  }
}
