import { createHash, randomBytes } from "node:crypto";

export const randomToken = () => randomBytes(32).toString("base64url");

/** What the database keeps of a token or a link's code. They are random, so a fast hash is enough. */
export const tokenHash = (token) => createHash("sha256").update(token).digest();
