import { createCipheriv, createHash } from "node:crypto";

/** Every choice of a run comes from here, so that its seed decides it all. */
export function createRandom(seed) {
  const key = createHash("sha256").update(String(seed)).digest();
  const stream = createCipheriv("aes-256-ctr", key, Buffer.alloc(16));
  const bytes = (count) => stream.update(Buffer.alloc(count));
  const fraction = () => bytes(4).readUInt32BE() / 2 ** 32;
  const between = (min, max) => min + Math.floor(fraction() * (max - min + 1));

  return {
    between,
    chance: (probability) => fraction() < probability,
    pick: (choices) => choices[between(0, choices.length - 1)],

    /** One of the choices, each as likely as its `weight` says. */
    weighted(choices) {
      let rest = fraction() * choices.reduce((sum, { weight }) => sum + weight, 0);
      return choices.find(({ weight }) => (rest -= weight) < 0);
    },

    uuid: () =>
      bytes(16)
        .toString("hex")
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-"),
  };
}
