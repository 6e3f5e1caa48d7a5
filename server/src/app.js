import compress from "@fastify/compress";
import cookie from "@fastify/cookie";
import multipart from "@fastify/multipart";
import fastifyStatic from "@fastify/static";
import Fastify from "fastify";
import attachmentRoutes from "./features/attachments/routes.js";
import authRoutes from "./features/auth/routes.js";
import contactRoutes from "./features/contacts/routes.js";
import documentRoutes from "./features/documents/routes.js";
import healthRoutes from "./features/health/routes.js";
import inboxRoutes from "./features/inbox/routes.js";
import mailRoutes from "./features/mail/routes.js";
import printRoutes from "./features/print/routes.js";
import projectRoutes from "./features/projects/routes.js";
import reportRoutes from "./features/reports/routes.js";
import statisticsRoutes from "./features/statistics/routes.js";
import userRoutes from "./features/users/routes.js";
import answerHeaders from "./plugins/answerHeaders.js";
import browserApp from "./plugins/browserApp.js";
import emptyInput from "./plugins/emptyInput.js";
import orderlyStop from "./plugins/orderlyStop.js";
import refusals, { refuseOnSocket, sendRefusal } from "./plugins/refusals.js";
import signIn from "./plugins/signIn.js";

const FEATURES = [
  healthRoutes,
  authRoutes,
  userRoutes,
  projectRoutes,
  contactRoutes,
  documentRoutes,
  reportRoutes,
  attachmentRoutes,
  mailRoutes,
  inboxRoutes,
  statisticsRoutes,
  printRoutes,
];

// Without the query, even an escaped one, since the address of an invitation holds its code.
const serializers = { req: ({ method, url, ip }) => ({ method, path: url.split(/[?%]/)[0], ip }) };

/**
 * Builds the HTTP interface from what it is handed: `pool`, `media`, `mailer`, `clock` (whose `now()`
 * gives a Date) and `publicUrl`. With a `webRoot` it serves the browser app as well.
 */
export function buildApp({ logger = false, trustProxy = false, webRoot, ...services }) {
  const app = Fastify({
    logger: logger && { serializers, ...logger },
    trustProxy,
    // Ends uploads that a vanished phone left half open.
    connectionTimeout: 120_000,
    bodyLimit: 2 * 1024 * 1024,
    frameworkErrors: sendRefusal,
    clientErrorHandler: refuseOnSocket,
    return503OnClosing: false,
  });
  app.register(answerHeaders);
  app.register(emptyInput);
  app.register(orderlyStop);
  app.register(refusals);
  app.register(cookie);
  app.register(multipart);
  app.register(compress, { encodings: ["gzip"], threshold: 512, globalDecompression: false });
  app.register(fastifyStatic, { serve: false, cacheControl: false });
  app.register(signIn, services);
  for (const routes of FEATURES) app.register(routes, services);
  if (webRoot) app.register(browserApp, { webRoot });
  return app;
}
