import { z } from "zod";
import { LIMITS } from "../limits.js";
import { emailField, idField, orElse, requiredLine, textField } from "./fields.js";

const blankAsNull = (field) =>
  z.preprocess(
    (value) => (typeof value === "string" ? value.trim() || null : value),
    field.nullable(),
  );

const optionalLine = (max) => blankAsNull(textField(max)).optional();

/** The body of PUT /projects/:id. */
export const projectSchema = z.object({
  name: requiredLine(LIMITS.name),
  number: optionalLine(LIMITS.projectNumber),
  customerName: optionalLine(LIMITS.name),
  address: optionalLine(LIMITS.address),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
});

/** The body of PATCH /projects/:id. A field that is left out stays; null or "" clears it. */
export const projectChangeSchema = projectSchema
  .extend({ status: z.enum(["active", "archived"]), assignedUserIds: z.array(idField).max(5000) })
  .partial();

export const contactSchema = z.object({
  name: requiredLine(LIMITS.name),
  role: orElse(optionalLine(LIMITS.name), ""),
  phone: orElse(optionalLine(LIMITS.phone), ""),
  email: orElse(blankAsNull(emailField), ""),
});

export const documentSchema = z.object({ title: requiredLine(LIMITS.name) });
