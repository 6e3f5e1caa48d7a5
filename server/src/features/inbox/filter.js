// The inbox, the exports and the statistics all choose their reports here, which is why they agree.
import { dateField, idField } from "@oranota/domain";
import { z } from "zod";
import { forAdmins } from "../../plugins/signIn.js";

const filterSchema = z.object({
  from: dateField.optional(),
  to: dateField.optional(),
  userId: idField.optional(),
  projectId: idField.optional(),
  status: z.enum(["submitted", "reviewed"]).optional(),
});

// An empty export would pass for a month without work.
const inOrder = z.refine(({ from, to }) => !(from > to), {
  error: "END_BEFORE_START",
  path: ["to"],
});

/** The options of an office route that takes the filter, and `fields` beside it. */
export const filtered = (fields = {}) =>
  forAdmins({ querystring: filterSchema.extend(fields).check(inOrder) });

const COMPARISONS = {
  from: "r.date >=",
  to: "r.date <=",
  userId: "r.user_id =",
  projectId: "r.project_id =",
  status: "r.status =",
};

/** The condition on `reports r` for what a firm's office has received, and its values from $1 on. */
export function matching(orgId, filter) {
  const given = Object.keys(COMPARISONS).filter((name) => filter[name]);
  const conditions = given.map((name, index) => `${COMPARISONS[name]} $${index + 2}`);
  return {
    where: ["r.org_id = $1", "r.received_at IS NOT NULL", ...conditions].join(" AND "),
    values: [orgId, ...given.map((name) => filter[name])],
  };
}
