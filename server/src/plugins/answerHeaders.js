import fastifyPlugin from "fastify-plugin";

/** The headers of every answer. They are few, because a device pays for them twice a minute. */
export default fastifyPlugin(async (app) => {
  app.addHook("onRequest", async (request, reply) => {
    reply.headers({ "cache-control": "no-store", "x-content-type-options": "nosniff" });
  });

  // Whatever a file holds, it never runs as a page of this site.
  app.addHook("onSend", async (request, reply) => {
    const isJson = reply.getHeader("content-type")?.startsWith("application/json");
    if (!isJson && !reply.hasHeader("content-security-policy"))
      reply.header("content-security-policy", "sandbox; default-src 'none'");
  });
});
