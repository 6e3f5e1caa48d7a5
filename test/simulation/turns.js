// The server works on one request at a time, and on one database or disk step of it at a time. A request
// that stalls hands the turn back, so requests overlap, but only in ways that the seed chose.
import { buffer } from "node:stream/consumers";
import { createQueue } from "@oranota/client";

/** Gives the `pool` and `media` to build the server from, and `take`, which runs a request on them. */
export function createTurns(realPool, realMedia) {
  const stalled = new Set();
  let turn = null;

  const proceed = (own, action) =>
    new Promise((handBack) => {
      turn = Object.assign(own, { handBack });
      action();
    });

  const stall = (own) =>
    new Promise((resolve) => {
      own.resume = () => stalled.delete(own) && proceed(own, resolve);
      stalled.add(own);
      own.trouble.onStall(own.resume);
      own.handBack();
    });

  function assertAlive(own) {
    if (own.isDead) throw new Error("The server has stopped");
  }

  const step = (own, work) =>
    own.steps(async () => {
      own.count += 1;
      if (own.count === own.trouble.dieAtStep) own.isDead = true;
      // Inside a transaction it would keep its lock, and the next request would wait for ever.
      if (own.count >= own.trouble.stallAtStep && !own.resume && !own.client) await stall(own);
      assertAlive(own);
      return work();
    });

  async function connect(own, onRelease) {
    const client = await step(own, async () => (own.client = await realPool.connect()));
    let isReadOnly = false;
    return {
      query(text, values) {
        isReadOnly ||= text.endsWith("READ ONLY");
        return text === "ROLLBACK"
          ? own.steps(() => client.query(text))
          : step(own, () => client.query(text, values));
      },
      release() {
        client.release();
        own.client = null;
        own.hasWritten ||= !isReadOnly;
        onRelease();
      },
    };
  }

  async function* arriving(own, chunks) {
    const { breakAt, isDamaged, isCut, onStall } = own.trouble;
    const bytes = await buffer(chunks);
    const place = Math.floor(bytes.length * breakAt);
    if (isDamaged) bytes[place] ^= 0xff;
    yield bytes.subarray(0, place);
    if (onStall) await stall(own);
    assertAlive(own);
    if (isCut) throw new Error("The upload broke off");
    yield bytes.subarray(place);
  }

  const onDisk =
    (name) =>
    (...values) => {
      const own = turn;
      if (name === "writePartial" && "breakAt" in own.trouble)
        values.push(arriving(own, values.pop()));
      return step(own, () => {
        if (own.trouble.fullAt === name) throw new Error("ENOSPC");
        return realMedia[name](...values);
      });
    };

  return {
    pool: {
      query: (text, values) => step(turn, () => realPool.query(text, values)),
      connect: (own = turn) =>
        new Promise((resolve) => {
          own.transactions(
            () =>
              new Promise((release) => {
                const connecting = connect(own, release);
                connecting.catch(release);
                resolve(connecting);
              }),
          );
        }),
    },

    media: {
      ...Object.fromEntries(Object.keys(realMedia).map((name) => [name, onDisk(name)])),
      locate: realMedia.locate,
    },

    /** Runs `work()` until it ends or stalls. `onEnd` gets its result, `isDead` and `hasWritten`. */
    take(work, trouble, onEnd) {
      const own = { trouble, count: 0, steps: createQueue(), transactions: createQueue() };
      return proceed(own, async () => {
        const result = await work();
        own.handBack(own.steps(() => onEnd(result, own)));
      });
    },

    /** The requests that are stalled now will take no further step. */
    killStalled: () => stalled.forEach((own) => (own.isDead = true)),

    async endStalled() {
      for (const own of stalled) await Promise.allSettled([own.resume()]);
    },
  };
}
