// One call to the server, with every way of failing turned into a Refusal.
import { Refusal, TRANSFER } from "@oranota/domain";
import { create } from "axios";
import { z } from "zod";

// Android's own limit is on the whole call, and without one it would have none while timers sleep.
const PATIENT_LIMIT_MS = 60 * 60_000;

const anyObject = z.looseObject({});

/** The schema of an answer that is told from a portal's JSON by one of its fields. */
export const answerWith = (field) => anyObject.refine((body) => field in body);

const refusalBody = z.object({
  error: z.object({
    code: z.string().regex(/^[A-Z][A-Z_]+$/),
    message: z.string(),
    details: anyObject.optional(),
  }),
});

/** Whether the call got no answer from Oranota's server, so that nothing is known about its fate. */
export const isUnanswered = ({ code }) =>
  ["TIMED_OUT", "NO_CONNECTION", "NOT_REACHABLE"].includes(code);

function jsonOf({ data, config }) {
  if (config.responseType !== "arraybuffer") return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

/** Gives the body if it is of the expected shape. Anything else is a portal's or a proxy's page. */
export function wellFormed(schema, body) {
  if (!schema.safeParse(body).success) throw new Refusal("NOT_REACHABLE");
  return body;
}

export const bodyOf = ({ data }, schema = anyObject) => wellFormed(schema, data);

export function createHttp({ clock, http, server }, address) {
  const client = create({
    baseURL: address,
    allowAbsoluteUrls: false,
    maxRedirects: 0,
    validateStatus: null,
    ...http,
  });
  const calls = new Set();
  let isClosed = false;

  async function exchange({ isPatient, onProgress, ...request }) {
    const controller = new AbortController();
    let failure = "NO_CONNECTION";
    let cancelTimer;
    function restartTimer() {
      cancelTimer?.();
      // Android reports its own timeout as a network error, so only this timer can tell the two apart.
      cancelTimer = clock.after(TRANSFER.callTimeoutMs, () => {
        failure = "TIMED_OUT";
        controller.abort();
      });
    }
    function noteProgress({ loaded, total }) {
      if (!calls.has(controller)) return;
      restartTimer();
      onProgress?.({ loaded, total });
    }

    calls.add(controller);
    restartTimer();
    if (isClosed) controller.abort();
    try {
      return await client.request({
        ...request,
        ...(server.sendsBlobs &&
          request.data instanceof ArrayBuffer && { data: new Blob([request.data]) }),
        signal: controller.signal,
        timeout: isPatient ? PATIENT_LIMIT_MS : TRANSFER.callTimeoutMs + 1000,
        ...(isPatient && {
          [request.data ? "onUploadProgress" : "onDownloadProgress"]: noteProgress,
        }),
      });
    } catch (error) {
      // The axios error is left out, as it holds the request's token or password.
      throw new Refusal(failure, undefined, { cause: error.message });
    } finally {
      calls.delete(controller);
      cancelTimer();
    }
  }

  return {
    /**
     * Makes an axios request and gives its 2xx response. The server's own refusal is thrown with its
     * `status`. A call has 15 s; one that `isPatient` has 15 s for each further byte, and `onProgress`.
     */
    async send(request) {
      const response = await exchange(request);
      if (response.status >= 200 && response.status < 300) return response;
      const { code, details } = wellFormed(refusalBody, jsonOf(response)).error;
      throw Object.assign(new Refusal(code, details), { status: response.status });
    },

    /** Ends the calls under way, and all later ones. */
    close() {
      isClosed = true;
      calls.forEach((controller) => controller.abort());
    },
  };
}
