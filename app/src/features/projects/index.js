export { default as PositionCard } from "./components/PositionCard";
export { default as ProjectDetails } from "./components/ProjectDetails";
export { default as ProjectList } from "./components/ProjectList";
export { default as useCreateProject } from "./hooks/useCreateProject";
export { default as usePosition } from "./hooks/usePosition";
export { default as useProject } from "./hooks/useProject";
