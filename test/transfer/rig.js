import assert from "node:assert/strict";
import { after, before } from "node:test";
import { createVirtualClock } from "../support/clock.js";
import { nodeServices, startDevice } from "../support/device.js";
import { createFirm } from "../support/firm.js";
import { scratchFolder } from "../support/folders.js";
import { sha256 } from "../support/samples.js";
import { startServer } from "../support/server.js";
import { CUT, startGateway } from "./gateway.js";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const EVERYTHING = /./;
export const PUT_REPORT = /^PUT \/reports/;
export const UPLOAD = /^POST .*attachments$/;
export const MAIL = { recipients: ["eva@example.org"] };

/** A signed-in client with a network, a clock and a disk of its own. */
async function startPhone(t, server, person) {
  const gateway = await startGateway(server);
  const clock = createVirtualClock();
  const phone = {
    ...{ gateway, clock, folder: scratchFolder() },
    get workspace() {
      return phone.session.state.get().workspace;
    },
    settle: () => phone.workspace?.sync.whenIdle(),
    syncNow: () => phone.workspace.sync.syncNow(),
    wait: (milliseconds) => clock.advance(milliseconds, phone.settle),
    report: (id) => phone.workspace.reports.get(id),
    badge: async (id) => (await phone.report(id)).syncState,
    waiting: (reportId) => phone.workspace.outbox.list({ reportId }),
    goOffline() {
      gateway.on(EVERYTHING, CUT);
      phone.services.network.set(false);
    },
    /** Back on a network with the given faults, each as the arguments of the gateway's `on`. */
    goOnline(...faults) {
      gateway.mend();
      faults.forEach((fault) => gateway.on(...fault));
      phone.services.network.set(true);
      return phone.settle();
    },
    /** Opens the app, with the services that `adapt` makes of the usual ones. */
    async open(adapt = (services) => services, user = null) {
      await phone.session?.stop();
      phone.services = adapt({ ...nodeServices(gateway.url, phone.folder), clock });
      phone.session = (await startDevice(phone.services, user)).session;
    },
    async signIn({ email, password }) {
      await phone.session.signIn({ email, password });
      await phone.settle();
    },
  };
  t.after(() => phone.session.stop().then(gateway.close));
  await phone.open(undefined, person);
  return phone;
}

/** One server for a test file. Gives `setUp(t)`: a new firm, and its worker's `phone`. */
export function transferRig() {
  let server;
  let ahead = 0;
  before(
    async () =>
      (server = await startServer({
        logger: false,
        clock: { now: () => new Date(Date.now() + ahead) },
      })),
  );
  after(() => server.close());

  return async function setUp(t) {
    const firm = await createFirm(server);
    const addPhone = (person = firm.worker) => startPhone(t, server, person);
    const atServer = (id) => firm.worker.must("GET", `/reports/${id}`);
    return {
      ...{ ...firm, server, addPhone, atServer, phone: await addPhone() },

      /** Moves the server's clock on. Only the tests' own tokens outlive that. */
      async passServerTime(milliseconds) {
        ahead += milliseconds;
        const hashes = [firm.admin, firm.worker].map(({ accessToken }) =>
          Buffer.from(sha256(accessToken), "hex"),
        );
        await server.pool.query(
          "UPDATE access_tokens SET expires_at = 'infinity' WHERE token_hash = ANY ($1)",
          [hashes],
        );
      },

      /** The office has the report, and every file of it byte for byte. */
      async assertDelivered(id, fileCount) {
        const { attachments } = await firm.admin.must("GET", `/reports/${id}`);
        assert.deepEqual(
          attachments.map(({ uploadState }) => uploadState),
          Array(fileCount).fill("uploaded"),
        );
        for (const file of attachments)
          assert.equal(sha256(await firm.admin.must("GET", file.remoteUrl)), file.sha256);
      },
    };
  };
}
