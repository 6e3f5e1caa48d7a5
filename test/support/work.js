// A worker's steps, made through the client's workspace as the screens make them.
import { edit } from "@oranota/domain";
import { sampleEntry, sampleFile } from "./samples.js";

export const editReport = ({ reports }, id, fields) =>
  reports.change(id, (report) => edit(report, fields));

export async function writeDraft(workspace, projectId, { files = [], ...fields } = {}) {
  const id = await workspace.reports.create({ projectId });
  await editReport(workspace, id, { entries: [sampleEntry()], ...fields });
  for (const file of files) await workspace.reports.addFile(id, file);
  return id;
}

export const signReport = ({ reports }, id, { bytes } = sampleFile("signature")) =>
  reports.sign(id, { signerName: "Eva Linden", image: bytes });

export async function writeAndSubmit(workspace, projectId, { signature, ...fields } = {}) {
  const id = await writeDraft(workspace, projectId, fields);
  await signReport(workspace, id, signature);
  await workspace.reports.submit(id);
  return id;
}
