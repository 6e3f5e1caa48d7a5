// The server, as one signed-in account calls it.
import { Refusal, ROLES } from "@oranota/domain";
import { z } from "zod";
import { onStorage } from "../store/database.js";
import { bodyOf, createHttp } from "./http.js";

const sessionAnswer = z.object({
  accessToken: z.string(),
  user: z.object({ id: z.string(), email: z.string(), role: z.enum(ROLES) }),
});

export const authRequest = ({ server }, route, data) => ({
  method: "POST",
  url: `/auth/${route}`,
  data: { ...data, ...(server.usesCookie && { useCookie: true }) },
});

export const askForSession = async (http, request) =>
  bodyOf(await http.send(request), sessionAnswer);

// A locked phone's keychain throws, which means "later" and not "signed out".
export const readTokens = ({ secrets }, key) =>
  onStorage(async () => JSON.parse((await secrets.get(key)) ?? "{}"));

export const writeTokens = ({ secrets }, key, { accessToken, refreshToken }) =>
  onStorage(() => secrets.set(key, JSON.stringify({ accessToken, refreshToken })));

export function createApi(services, account, { onUser, onEnded }) {
  const http = createHttp(services, account.server);
  let tokens = null;
  let renewal = null;

  async function askForTokens() {
    try {
      tokens ??= await readTokens(services, account.tokenKey);
      const session = await askForSession(
        http,
        authRequest(services, "refresh", { refreshToken: tokens.refreshToken }),
      );
      // A browser has one cookie, and another account may have signed in since.
      if (session.user.email !== account.user.email) throw new Refusal("SESSION_ENDED");
      tokens = { ...tokens, accessToken: session.accessToken };
      // Both only spare work at the next start, so a full disk must not stop the transfer over them.
      await Promise.allSettled([
        writeTokens(services, account.tokenKey, tokens),
        onUser(session.user),
      ]);
    } catch (error) {
      if (error.code === "SESSION_ENDED") onEnded();
      // No other refusal of a refresh says anything against the call that needed it.
      else if (error.status) error.status = 503;
      throw error;
    }
  }

  /** Calls that meet a 401 together share one refresh. */
  const renew = () => (renewal ??= askForTokens().finally(() => (renewal = null)));

  const sendAs = (accessToken, request) =>
    http.send({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
    });

  async function send(request) {
    const stored = tokens ?? (await readTokens(services, account.tokenKey));
    const { accessToken } = (tokens ??= stored);
    try {
      if (accessToken) return await sendAs(accessToken, request);
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    if (tokens.accessToken === accessToken) await renew();
    return sendAs(tokens.accessToken, request);
  }

  return {
    send,
    renew,
    close: http.close,

    /** Makes an axios request and gives its JSON body, checked against a zod schema if one is given. */
    call: async (request, schema) => bodyOf(await send(request), schema),

    /** Fetches a file as `{ bytes, mimeType }`. Takes `params` and `onProgress`. */
    async download(url, options) {
      const { data, headers } = await send({
        url,
        responseType: "arraybuffer",
        isPatient: true,
        ...options,
      });
      return {
        bytes: new Uint8Array(data),
        mimeType: String(headers["content-type"]).split(";")[0],
      };
    },
  };
}
