export { default as useSignIn } from "./hooks/useSignIn";
