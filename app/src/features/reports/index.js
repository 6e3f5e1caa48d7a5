export { default as ReportList } from "./components/ReportList";
export { default as useCreateReport } from "./hooks/useCreateReport";
