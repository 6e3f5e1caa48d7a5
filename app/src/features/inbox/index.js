export { default as ExportSheet } from "./components/ExportSheet";
export { default as InboxFilters } from "./components/InboxFilters";
export { default as InboxList } from "./components/InboxList";
export { default as ReceiptCard } from "./components/ReceiptCard";
export { default as ReviewActions } from "./components/ReviewActions";
export { default as useInboxReport } from "./hooks/useInboxReport";
export { readInboxAddress } from "./lib/filter";
