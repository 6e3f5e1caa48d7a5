import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";

/** What a rule gives to break the connection. */
export const CUT = Symbol("cut");

export const refusal = (statusCode, code) => ({
  statusCode,
  headers: { "content-type": "application/json" },
  rawPayload: JSON.stringify({ error: { code, message: code } }),
});

export const page = (statusCode) => ({
  statusCode,
  headers: { "content-type": "text/html", location: "/portal" },
  rawPayload: "<h1>Welcome to the hotel's network</h1>",
});

/**
 * The network between one device and the server. `on(pattern, rule, times)` hands the requests whose
 * "METHOD /path" matches to `rule(pass, request)`, which gives the answer; `pass()` asks the server.
 */
export async function startGateway({ app }) {
  const requests = [];
  let rules = [];

  async function answerTo(incoming) {
    const { method, url, headers } = incoming;
    const request = { line: `${method} ${url}`, headers, url, payload: await buffer(incoming) };
    requests.push(request);
    const pass = async (payload = request.payload) => {
      const answer = await app.inject({
        method,
        url,
        headers,
        payload: payload.length > 0 ? payload : undefined,
      });
      request.status = answer.statusCode;
      return answer;
    };
    const match = rules.find(({ pattern, times }) => times > 0 && pattern.test(request.line));
    if (!match) return pass();
    match.times -= 1;
    return typeof match.rule === "function" ? match.rule(pass, request) : match.rule;
  }

  const server = createServer(async (incoming, outgoing) => {
    const answer = await answerTo(incoming).catch((error) =>
      incoming.complete ? Promise.reject(error) : CUT,
    );
    if (answer === CUT) incoming.socket.destroy();
    else outgoing.writeHead(answer.statusCode, answer.headers).end(answer.rawPayload);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    on: (pattern, rule, times = Infinity) => rules.push({ pattern, rule, times }),
    mend: () => (rules = []),
    seen: (pattern) => requests.filter(({ line }) => pattern.test(line)),
    close: () => server.close().closeAllConnections(),
  };
}
