import { answerWith } from "@oranota/client";
import { Refusal } from "@oranota/domain";

const MIME_TYPES = { csv: "text/csv", pdf: "application/pdf" };

const paramsOf = ({ status, ...filter }) => ({ ...filter, ...(status !== "all" && { status }) });

async function fetchFile(api, url, extension, params) {
  const file = await api.download(url, { params });
  // A network's sign-in page comes with status 200 too.
  if (file.mimeType !== MIME_TYPES[extension]) throw new Refusal("NOT_REACHABLE");
  return file;
}

export const reportsRequest = (filter, cursor) => ({
  url: "/admin/reports",
  params: { ...paramsOf(filter), cursor },
  expects: "reports",
});

export const totalsRequest = (filter) => ({
  url: "/admin/reports/totals",
  params: paramsOf(filter),
  expects: "totalMinutes",
});

export const filterChoicesRequest = { url: "/admin/filters", expects: "projects" };

export const reportRequest = (id) => ({
  url: `/reports/${encodeURIComponent(id)}`,
  expects: "history",
});

export const reviewReport = (api, id) =>
  api.call({ method: "POST", url: `/reports/${id}/review`, data: {} }, answerWith("history"));

export const fetchReportPdf = (api, id) => fetchFile(api, `/reports/${id}/pdf`, "pdf");

export const fetchExport = (api, { path, extension }, filter, language) =>
  fetchFile(api, `/admin/${path}.${extension}`, extension, { ...paramsOf(filter), language });
