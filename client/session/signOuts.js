import { TRANSFER } from "@oranota/domain";
import { authRequest, readTokens } from "./api.js";
import { bodyOf, createHttp } from "./http.js";

/** Tells servers of the sign-outs made on this device, and goes on trying until they have heard. */
export function createSignOuts(services, device) {
  const calls = new Map();
  let cancelRetry = null;
  let isPaused = false;

  async function tell({ server, tokenKey }) {
    const http = createHttp(services, server);
    calls.set(tokenKey, http);
    try {
      const { refreshToken } = await readTokens(services, tokenKey);
      bodyOf(await http.send(authRequest(services, "logout", { refreshToken })));
      await services.secrets.remove(tokenKey);
      await device.update(({ signOuts }) => ({
        signOuts: signOuts.filter((other) => other.tokenKey !== tokenKey),
      }));
    } catch {
      cancelRetry?.();
      cancelRetry = isPaused ? null : services.clock.after(TRANSFER.pullIntervalMs, deliver);
    } finally {
      calls.delete(tokenKey);
    }
  }

  function deliver() {
    const { account, signOuts } = device.get();
    if (isPaused || account?.isDemo) return;
    signOuts.filter(({ tokenKey }) => !calls.has(tokenKey)).forEach(tell);
  }

  return {
    deliver,
    pause() {
      isPaused = true;
      cancelRetry?.();
      calls.forEach((http) => http.close());
    },
    resume() {
      isPaused = false;
      deliver();
    },
  };
}
