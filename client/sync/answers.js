// The shapes that tell the server's answers from a portal's. Nothing counts as confirmed without one.
import { historyField, reportContentSchema } from "@oranota/domain";
import { z } from "zod";

const stamp = z.string().min(1);

const file = z.object({
  id: z.string(),
  receivedBytes: z.int().min(0),
  uploadState: z.enum(["pending", "uploaded", "failed"]),
});

const mail = z.object({ id: z.string(), state: z.enum(["queued", "sent", "failed"]) });

const report = reportContentSchema.extend({
  id: z.string(),
  stamp,
  history: historyField,
  attachments: z.array(file),
  emails: z.array(mail),
});

const deletion = z.object({
  id: z.string(),
  stamp,
  history: historyField,
  deleted: z.literal(true),
});

const about = (schema) => (id) => schema.refine((answer) => answer.id === id);

export const copyAnswer = about(z.union([report, deletion]));
export const fileAnswer = about(file.extend({ stamp }));
export const mailAnswer = about(mail.extend({ stamp }));
export const projectAnswer = about(z.object({ id: z.string(), name: z.string() }));

const page = z.object({ cursor: z.string(), hasMore: z.boolean(), full: z.boolean() });

export const reportsPage = page.extend({
  reports: z.array(report),
  deleted: z.array(deletion),
  serverTime: z.iso.datetime(),
});

export const projectsPage = page.extend({
  projects: z.array(
    z.object({ id: z.string(), contacts: z.array(z.any()), documents: z.array(z.any()) }),
  ),
  visibleIds: z.array(z.string()),
  role: z.string(),
});
