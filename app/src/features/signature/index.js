export { default as SignatureCard } from "./components/SignatureCard";
