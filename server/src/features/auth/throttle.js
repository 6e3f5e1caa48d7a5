// Every count is kept by network address, so that a stranger cannot lock a worker out. The tight
// ones are by account as well, since a whole firm may share one address.
import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import { Refusal } from "@oranota/domain";

const WINDOW_MS = 10 * 60_000;
const PER_ACCOUNT = 10;
const PER_ADDRESS = 500;
const WRONG_LINKS = 20;

const accountKey = ({ ip, user, body }) => `${normalizeIP(ip)} ${(user ?? body).email}`;

const refund = (limits, request) =>
  Promise.all(limits.map((limit) => limit(request, { refund: true })));

async function spend(limits, request, reply) {
  const counts = await Promise.all(limits.map((limit) => limit(request)));
  const exceeded = counts.find(({ isExceeded }) => isExceeded);
  if (!exceeded) return;
  // One who keeps knocking must not use up what the colleagues at the same address have left.
  await refund(limits, request);
  reply.header("retry-after", exceeded.ttlInSeconds);
  throw new Refusal("TOO_MANY_REQUESTS");
}

/** Gives wrappers for route handlers. */
export async function createThrottle(app) {
  await app.register(rateLimit, { global: false, timeWindow: WINDOW_MS });
  const byAccount = () => [
    app.createRateLimit({ max: PER_ACCOUNT, keyGenerator: accountKey, cache: 50_000 }),
    app.createRateLimit({ max: PER_ADDRESS }),
  ];
  const wrongPasswords = byAccount();
  const mails = byAccount();
  const wrongLinks = [app.createRateLimit({ max: WRONG_LINKS })];

  return {
    /** Counts first and gives back unless refused, so that guesses made all at once count too. */
    passwords: (handler) => async (request, reply) => {
      await spend(wrongPasswords, request, reply);
      const answer = await handler(request, reply).catch(async (error) => {
        if (!(error instanceof Refusal)) await refund(wrongPasswords, request);
        throw error;
      });
      await refund(wrongPasswords, request);
      return answer;
    },

    mails: (handler) => async (request, reply) => {
      await spend(mails, request, reply);
      return handler(request, reply);
    },

    /** A code cannot be guessed, so a right one passes whatever came before it. */
    links: (handler) => (request, reply) =>
      handler(request, reply).catch(async (error) => {
        if (error.code === "LINK_INVALID") await spend(wrongLinks, request, reply);
        throw error;
      }),
  };
}
