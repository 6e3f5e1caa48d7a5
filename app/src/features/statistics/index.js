export { default as Statistics } from "./components/Statistics";
export { default as useStatistics } from "./hooks/useStatistics";
