// The server's sign-in and sync routes, in memory and for one worker. test/contract holds it to
// what the real server does.
import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import multipart from "@fastify/multipart";
import { LIMITS, Refusal, TRANSFER } from "@oranota/domain";
import refusals from "@oranota/server/src/plugins/refusals.js";
import Fastify from "fastify";
import { createFeed } from "./feed.js";
import fileRoutes from "./files.js";
import projectRoutes from "./projects.js";
import reportRoutes from "./reports.js";
import { addSignIn } from "./signIn.js";

/**
 * Gives the Fastify `app`, `review(id)` to do what only an office can, and the `switches`: `slow`
 * holds a request until its caller has given up, `offline` cuts it, and `refusing` refuses all work.
 */
export function createStandIn({ user, password, projects = [] }) {
  const switches = { slow: false, offline: false, refusing: false };
  const defaults = {
    role: "worker",
    language: null,
    orgLanguage: "en",
    active: true,
    invited: false,
  };
  const state = {
    user: { id: randomUUID(), orgId: randomUUID(), ...defaults, ...user },
    projects: createFeed(),
    reports: createFeed(),
    files: new Map(),
  };

  const app = Fastify({ forceCloseConnections: true });
  app.register(refusals);
  app.register(multipart, { limits: { fileSize: LIMITS.voiceBytes } });
  app.register(async (api) => {
    api.addHook("onRequest", async ({ method, url, socket }, reply) => {
      if (switches.offline) {
        reply.hijack();
        socket.destroy();
      } else if (switches.slow) {
        await setTimeout(TRANSFER.callTimeoutMs + 1000, null, { ref: false });
      }
      if (switches.refusing && method !== "GET" && /^\/(reports|projects)/.test(url))
        throw new Refusal("INVALID_INPUT");
    });
    await addSignIn(api, state.user, password);
    api.register(projectRoutes, { ...state, known: projects });
    api.register(reportRoutes, state);
    api.register(fileRoutes, state);
  });

  const review = (id) => state.reports.put({ ...state.reports.get(id), status: "reviewed" });
  return { app, switches, review };
}
