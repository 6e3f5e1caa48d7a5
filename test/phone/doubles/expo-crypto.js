import { createHash } from "node:crypto";

export { randomUUID } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export async function digest(algorithm, data) {
  // Its types allow an ArrayBuffer, and its native half does not.
  if (!ArrayBuffer.isView(data)) throw new TypeError("Cannot convert to a typed array");
  return new Uint8Array(createHash(algorithm).update(data).digest()).buffer;
}
