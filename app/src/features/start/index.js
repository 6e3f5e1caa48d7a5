export { default as StartGate } from "./components/StartGate";
export { default as UpdateBanner } from "./components/UpdateBanner";
