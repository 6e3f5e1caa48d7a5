import fastifyStatic from "@fastify/static";

/** Serves the exported browser app: its files, and its page at / and under /app. */
export default async function browserApp(app, { webRoot }) {
  app.addHook("onRoute", (route) => {
    route.config = { ...route.config, access: "public" };
  });
  await app.register(fastifyStatic, { root: webRoot, preCompressed: true, decorateReply: false });
  const page = (request, reply) => reply.sendFile("index.html", webRoot);
  app.get("/app", page);
  app.get("/app/*", page);
}
