import { Refusal } from "@oranota/domain";

export default async function healthRoutes(app, { pool, media }) {
  app.get("/health", { config: { access: "public" } }, async () => {
    await Promise.all([pool.query("SELECT 1"), media.check()]).catch((cause) => {
      throw new Refusal("UNAVAILABLE", undefined, { cause });
    });
    return { status: "ok" };
  });
}
