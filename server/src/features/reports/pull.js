import { findStep, readFeed } from "../../libs/feed.js";
import { noticeLostFiles } from "../attachments/losses.js";
import { presentReport } from "./present.js";
import { listChangedReports } from "./queries.js";

export async function pullReports(services, user, cursor) {
  const { pool, clock } = services;
  const since = await findStep(pool, user.id, cursor);
  if (since?.createdAt) await noticeLostFiles(services, user.id, since.createdAt);
  const { page, ...feed } = await readFeed(pool, user.id, since, (range) =>
    listChangedReports(pool, user.id, range),
  );
  const changed = await Promise.all(page.map((row) => presentReport(services, row)));
  return {
    ...feed,
    reports: changed.filter(({ deleted }) => !deleted),
    deleted: changed.filter(({ deleted }) => deleted),
    serverTime: clock.now(),
  };
}
