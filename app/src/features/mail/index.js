export { default as MailFields } from "./components/MailFields";
export { default as ReportMails } from "./components/ReportMails";
export { default as useSendMail } from "./hooks/useSendMail";
export { default as retryOf } from "./lib/retryOf";
