import fastifyPlugin from "fastify-plugin";

const GRACE_MS = 5000;

/** On closing, lets requests finish for a moment and then cuts them. An upload goes on later. */
export default fastifyPlugin(async (app) => {
  app.addHook("preClose", async () => {
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  });
});
