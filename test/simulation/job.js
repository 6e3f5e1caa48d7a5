// One process of `npm run simulate`. It runs each seed that it is sent, until it is sent null.
import { on } from "node:events";
import { openDataCenter } from "./dataCenter.js";
import { runSeed } from "./run.js";

// Ctrl-C reaches this process too, which must still drop its database.
process.on("SIGINT", () => {});

const orders = on(process, "message");
const dataCenter = await openDataCenter();
try {
  for await (const [order] of orders) {
    if (!order) break;
    const { story, ...result } = await runSeed(dataCenter, order.seed);
    process.send({ ...result, story: order.isTraced && story() });
  }
} finally {
  await dataCenter.close();
  process.disconnect();
}
