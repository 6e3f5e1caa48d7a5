import { idField } from "@oranota/domain";
import { z } from "zod";

export const idParams = z.object({ id: idField });

export const sinceQuery = z.object({ since: z.string().max(200).optional() });
