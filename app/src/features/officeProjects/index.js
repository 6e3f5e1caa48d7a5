export { default as NewProjectSheet } from "./components/NewProjectSheet";
export { default as OfficeProjectList } from "./components/OfficeProjectList";
export { default as ProjectContacts } from "./components/ProjectContacts";
export { default as ProjectDocuments } from "./components/ProjectDocuments";
export { default as ProjectFacts } from "./components/ProjectFacts";
export { default as ProjectFilters } from "./components/ProjectFilters";
export { default as ProjectUsers } from "./components/ProjectUsers";
export { default as useOfficeProject } from "./hooks/useOfficeProject";
