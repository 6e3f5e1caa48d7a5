export { default as LanguageSwitch } from "./components/LanguageSwitch";
export { default as SignatureCard } from "./components/SignatureCard";
export { default as SigningPanel } from "./components/SigningPanel";
