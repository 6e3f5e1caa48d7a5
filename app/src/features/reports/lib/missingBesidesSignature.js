import { missingForSubmission } from "@oranota/domain";

const missingBesidesSignature = (report) =>
  missingForSubmission(report).filter((code) => code !== "SIGNATURE_MISSING");

export default missingBesidesSignature;
