import { idField } from "@oranota/domain";
import { readPeriod } from "../../../components/periods";

const STATUSES = ["submitted", "reviewed", "all"];

const readId = (text) => idField.safeParse(text).data;

export const NO_FILTER = {
  from: undefined,
  to: undefined,
  userId: undefined,
  projectId: undefined,
  status: "all",
};

export const statusOptions = (t) =>
  STATUSES.map((value) => ({ value, label: t(`inbox.status.${value}`) }));

/**
 * What the inbox's address says, without what makes no sense in it. Until a status is chosen, the list
 * shows what is left to review, but an export holds all: payroll needs the reviewed hours too.
 */
export function readInboxAddress(params = {}) {
  const status = STATUSES.find((each) => each === params.status);
  const scope = {
    ...readPeriod(params),
    userId: readId(params.userId),
    projectId: readId(params.projectId),
  };
  return {
    filter: { ...scope, status: status ?? "submitted" },
    exportFilter: { ...scope, status: status ?? "all" },
  };
}
