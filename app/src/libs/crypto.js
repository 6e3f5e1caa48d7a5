import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";

export default {
  uuid: () => randomUUID(),
  async sha256(bytes) {
    const sum = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(sum, (byte) => byte.toString(16).padStart(2, "0")).join("");
  },
};
