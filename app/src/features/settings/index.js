export { default as AccountCard } from "./components/AccountCard";
export { default as AppLanguageField } from "./components/AppLanguageField";
export { default as SignOutButton } from "./components/SignOutButton";
