// The way between a device and the server, as an axios adapter, and all that can befall one request.
import { surveyServer } from "./serverChecks.js";

const PAGE = "<html><body>Welcome to our guest network</body></html>";

const page = (statusCode, body = PAGE) => ({
  statusCode,
  headers: { "content-type": "text/html" },
  rawPayload: Buffer.from(body),
});

const refusal = (status, code) => page(status, JSON.stringify({ error: { code, message: code } }));

const isUpload = ({ method, url }) => method === "POST" && url.endsWith("/attachments");
const isWrite = ({ method }) => method !== "GET";

const someTime = (random) => random.between(100, random.pick([2000, 8000, 30_000]));
const somePlace = (random) => random.between(0, 99) / 100;
const someLoss = (random) => random.pick(["reset", "reset", "silence"]);

/**
 * Each gives a request's fate: `instead` of reaching the server it ends in an answer, a "reset" or
 * "silence"; its answer meets a `loss`; it is delayed or sent again; or the server has `trouble` with it.
 */
export const REQUEST_FAULTS = [
  { name: "request lost", weight: 3, fate: (random) => ({ instead: someLoss(random) }) },
  { name: "answer lost", weight: 5, fate: (random) => ({ loss: someLoss(random) }) },
  { name: "request late", weight: 3, fate: (random) => ({ requestMs: someTime(random) }) },
  { name: "answer late", weight: 3, fate: (random) => ({ answerMs: someTime(random) }) },
  {
    name: "request doubled",
    weight: 4,
    suits: isWrite,
    fate: (random) => ({ againMs: someTime(random) }),
  },
  {
    name: "request stalls in the server",
    weight: 4,
    fate: (random) => ({
      stallMs: someTime(random),
      trouble: { stallAtStep: random.between(2, 9) },
    }),
  },
  {
    name: "server dies in a request",
    weight: 1,
    suits: isWrite,
    fate: (random) => ({ trouble: { dieAtStep: random.between(2, 16) } }),
  },
  {
    name: "upload cut",
    weight: 12,
    suits: isUpload,
    fate: (random) => ({
      loss: someLoss(random),
      trouble: { breakAt: somePlace(random), isCut: true },
    }),
  },
  {
    name: "upload left half open",
    weight: 8,
    suits: isUpload,
    fate: (random) => ({
      resetMs: random.between(100, 1000),
      stallMs: someTime(random),
      trouble: { breakAt: somePlace(random), isDamaged: random.chance(0.3) },
    }),
  },
  {
    name: "upload damaged",
    weight: 10,
    suits: isUpload,
    fate: (random) => ({ trouble: { breakAt: somePlace(random), isDamaged: true } }),
  },
  {
    name: "server's disk full",
    weight: 5,
    suits: isUpload,
    fate: (random) => ({ trouble: { fullAt: random.pick(["save", "writePartial"]) } }),
  },
  {
    name: "5xx",
    weight: 2,
    fate: (random) => ({
      [random.pick(["instead", "loss"])]: random.pick([refusal(500, "SERVER_ERROR"), page(502)]),
    }),
  },
  { name: "429", weight: 1, fate: () => ({ instead: refusal(429, "TOO_MANY_REQUESTS") }) },
  {
    name: "portal page",
    weight: 3,
    fate: (random) => ({
      instead: random.pick([
        page(200, "{}"),
        page(204, ""),
        ...[200, 302, 401, 404].map((status) => page(status)),
      ]),
    }),
  },
];

function fateOf(world, device, request) {
  const { random, scheduler, weather } = world;
  const isUnderSpell = scheduler.elapsed() < device.spell.until;
  if (!isUnderSpell && !random.chance(weather.faultRate)) return {};
  const faults = isUnderSpell ? [device.spell.fault] : weather.requestFaults;
  const fault = random.weighted(faults.filter(({ suits }) => suits?.(request) ?? true));
  if (!fault) return {};
  world.count("faults", fault.name);
  return { name: fault.name, ...fault.fate(random) };
}

const requestOf = ({ method, url, params = {}, headers, data }, { cookies }) => ({
  method: method.toUpperCase(),
  url,
  query: Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined)),
  headers: headers.toJSON(),
  cookies,
  payload: data instanceof ArrayBuffer ? Buffer.from(data) : data,
});

const summaryOf = ({ statusCode, rawPayload }) =>
  statusCode < 300 ? statusCode : `${statusCode} ${JSON.parse(rawPayload).error.code}`;

/** Takes a request to the server, and calls `answer` with the response or with "reset". */
function deliver(world, request, label, { requestMs = 0, stallMs, trouble }, answer) {
  const { scheduler, random, dataCenter } = world;
  const onStall = (resume) => scheduler.after(stallMs, resume);
  world.requestsUnderWay += 1;
  scheduler.after(requestMs + random.between(5, 150), async () => {
    const startedAt = scheduler.tick();
    const troubles = { ...trouble, ...(stallMs && { onStall }) };
    await dataCenter.serve(request, troubles, async (response, { isDead, hasWritten }) => {
      world.requestsUnderWay -= 1;
      world.trace("server", `${label}: ${isDead ? "dies" : summaryOf(response)}`);
      if (isDead && trouble.dieAtStep) dataCenter.restart();
      if (response.statusCode >= 500 && !(isDead || trouble?.isCut || trouble?.fullAt))
        world.fail(`The server failed at ${label}`);
      if (hasWritten) await surveyServer(world);
      answer(isDead ? "reset" : response, stallMs ? null : startedAt);
    });
    if (stallMs) await surveyServer(world);
  });
}

export const createAdapter = (world, device, isAlive) => (config) =>
  new Promise((resolve, reject) => {
    if (!isAlive()) return;
    const { scheduler, random } = world;
    const request = requestOf(config, device);
    const label = `#${(world.requests += 1)} ${request.method} ${request.url}`;
    const fate = fateOf(world, device, request);
    world.trace(device.name, `sends ${label}${fate.name ? ` (${fate.name})` : ""}`);
    config.signal.addEventListener("abort", () => reject(new Error("Aborted")));

    function arrive(outcome, servedAt) {
      if (!isAlive() || config.signal.aborted || outcome === "silence") return;
      world.trace(device.name, `gets ${outcome.statusCode ?? outcome} for ${label}`);
      if (outcome === "reset") return reject(new Error("Connection reset"));
      const { statusCode: status, headers, rawPayload, cookies = [] } = outcome;
      for (const { name, value } of cookies) device.cookies = { ...device.cookies, [name]: value };
      const endsPullOf = (url) =>
        servedAt && request.url === url && JSON.parse(rawPayload).hasMore === false;
      if (endsPullOf("/reports")) device.hearing = servedAt;
      if (endsPullOf("/projects")) device.projectsHeardAt = servedAt;
      const data = config.responseType === "arraybuffer" ? rawPayload : rawPayload.toString();
      resolve({ status, headers, data, config });
    }
    const answer = (outcome, servedAt) =>
      scheduler.after(fate.answerMs ?? random.between(5, 150), () => arrive(outcome, servedAt));

    if (fate.instead) answer(fate.instead);
    else deliver(world, request, label, fate, fate.loss ? () => answer(fate.loss) : answer);
    if (fate.againMs) deliver(world, request, label, { requestMs: fate.againMs }, () => {});
    if (fate.resetMs) scheduler.after(fate.resetMs, () => arrive("reset"));
  });
