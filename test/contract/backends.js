import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { createStandIn } from "../standIn/standIn.js";
import { caller, createFirm, insisting, newAddress } from "../support/firm.js";
import { startServer } from "../support/server.js";
import { startSmtp } from "../support/smtp.js";

/** A stand-in that lasts as long as the test `t`, with its signed-in `worker` and their `project`. */
export async function startStandIn(t) {
  const credentials = { email: newAddress(), password: randomUUID() };
  const { app, ...controls } = createStandIn({
    user: { email: credentials.email, displayName: "Jan Kowal", orgName: "Berger Haustechnik" },
    password: credentials.password,
    projects: [{ name: "Heating plant" }],
  });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  t.after(() => app.close());
  const { user, ...tokens } = await insisting(caller(url))("POST", "/auth/login", credentials);
  const call = caller(url, tokens.accessToken);
  const worker = { ...user, ...tokens, ...credentials, call, must: insisting(call) };
  const { projects } = await worker.must("GET", "/projects");
  return { ...controls, url, worker, project: projects[0] };
}

/**
 * Gives `contract(name, check)`, which runs `check({ url, worker, project, review })` as two tests:
 * on the real server and on the stand-in.
 */
export async function startBackends() {
  const smtp = await startSmtp();
  const server = await startServer({ environment: { SMTP_URL: smtp.url } });
  after(() => server.close().then(smtp.close));

  async function newFirm() {
    const { admin, worker, project } = await createFirm(server);
    const review = (id) => admin.must("POST", `/reports/${id}/review`);
    return { url: server.url, worker, project, review };
  }

  return (name, check) => {
    test(`${name} (server)`, async () => check(await newFirm()));
    test(`${name} (stand-in)`, async (t) => check(await startStandIn(t)));
  };
}
