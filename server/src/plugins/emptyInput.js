import fastifyPlugin from "fastify-plugin";

/** What is empty counts as not sent: a query's `cursor=`, or a body of no bytes that names a type. */
export default fastifyPlugin(async (app) => {
  app.addHook("onRequest", async ({ headers, query }) => {
    const hasBody = headers["content-length"] > 0 || "transfer-encoding" in headers;
    if (!hasBody) delete headers["content-type"];
    for (const name in query) if (query[name] === "") delete query[name];
  });
});
