import useReport from "../../../hooks/useReport";

const TYPED_FIELDS = ["entries", "materials", "description", "typed", "totalMinutes"];

const outlineOf = (report) =>
  report?.status === "draft"
    ? Object.fromEntries(Object.entries(report).filter(([name]) => !TYPED_FIELDS.includes(name)))
    : report;

/** Like `useReport`, but a draft comes without what is typed into it, so no keystroke changes it. */
const useReportOutline = (id) => useReport(id, outlineOf);

export default useReportOutline;
