// Ways to spoil a good request.
import fc from "fast-check";
import { pathOf } from "./routes.js";

const ODD_TEXTS = [
  ...["", " ", "\0", "a\0b", "\ud83d", "😀\u202e", "\r\nBcc: x@example.org", "x".repeat(5000)],
  ...[
    "'; --",
    "%",
    "\\",
    "../..",
    "=1+1",
    "{{name}} $t(errors)",
    "__proto__",
    "constructor",
    "null",
  ],
  ...[
    "2027-02-30",
    "0000-01-01",
    "2099-12-31",
    "2000-01-01",
    "+275760-09-13",
    "24:00",
    "1e9",
    "-1",
  ],
  ...["9998-12-31T23:59:59+23:59", "1900-01-01T00:00:00-23:59", "2027-03-04T23:59:60Z"],
  ...["9999999999.ab", "worker.9999999999.ab", "00000000-0000-0000-0000-000000000000"],
];
const ODD_VALUES = [
  null,
  undefined,
  true,
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  5e-324,
  [],
  [null],
  {},
];
const ODD_HEADERS = {
  range: [
    "bytes=",
    "bytes=5-1",
    "bytes=99999999-",
    "bytes=-0",
    "bytes=0-1,3-4",
    "bytes=a-b",
    "lines=1",
  ],
  "if-match": ['"other"', ","],
  "if-unmodified-since": ["Thu, 01 Jan 1970 00:00:00 GMT", "never"],
  "content-type": [
    "text/plain",
    "application/json",
    "multipart/form-data",
    "multipart/form-data; boundary=x",
    ";",
  ],
  "content-encoding": ["gzip", "rot13"],
  "accept-encoding": ["identity;q=0", ";;"],
  cookie: ["oranota_session=%E0%A4%A", "=;="],
  authorization: ["Bearer", "Bearer a b", "Basic ÿ"],
};
const ODD_BODIES = [
  "",
  "null",
  "[]",
  '"a"',
  "{",
  '{"__proto__":{"role":"admin"}}',
  "[".repeat(50_000),
];

const oddText = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...ODD_TEXTS) },
  fc.string({ unit: "binary" }),
);
const oddValue = fc.oneof(oddText, oddText, fc.constantFrom(...ODD_VALUES), fc.jsonValue());
const choice = fc.noBias(fc.nat()).map((number) => (list) => list[number % list.length]);

/** Every place in a value, as [the object that holds it, its key]. */
const placesIn = (value) =>
  Object.entries(typeof value === "object" ? { ...value } : {}).flatMap(([key, inner]) => [
    [value, key],
    ...placesIn(inner),
  ]);

function withOddField(body, choose, value) {
  if (body instanceof FormData) {
    const form = new FormData();
    for (const field of body) form.set(...field);
    const name = choose([...form.keys(), "fileName"]);
    if (name === "fileName")
      form.set("file", body.get("file"), typeof value === "string" ? value : "");
    else if (typeof value === "string") form.set(name, value);
    else form.delete(name);
    return form;
  }
  const root = { body: structuredClone(body) };
  const [holder, key] = choose(placesIn(root));
  holder[key] = value;
  return root.body;
}

async function encode(route) {
  const request = { method: route.method, url: pathOf(route) };
  if (route.body === undefined) return request;
  const content =
    route.body instanceof FormData ? new Response(route.body) : Response.json(route.body);
  return {
    ...request,
    headers: Object.fromEntries(content.headers),
    payload: Buffer.from(await content.arrayBuffer()),
  };
}

const spoiled = (how, ...parts) =>
  fc.tuple(...parts).map((values) => (route) => how(route, ...values));

const inQuery = (route, choose, text) =>
  encode({
    ...route,
    query: { ...route.query, [choose([...Object.keys(route.query ?? {}), "cursor"])]: text },
  });

const inField = (route, choose, value, text) =>
  route.body
    ? encode({ ...route, body: withOddField(route.body, choose, value) })
    : inQuery(route, choose, text);

const inPath = (route, choose, text) =>
  encode({
    ...route,
    params: {
      ...route.params,
      [choose(["id", "fileId", "contactId"])]:
        text === "%" ? text : encodeURIComponent(text.toWellFormed()),
    },
  });

async function inHeader(route, chooseName, choose) {
  const request = await encode(route);
  const name = chooseName(Object.keys(ODD_HEADERS));
  return { ...request, headers: { ...request.headers, [name]: choose(ODD_HEADERS[name]) } };
}

async function inBytes(route, choosePlace, choose) {
  const { payload = Buffer.from("{}"), ...request } = await encode(route);
  const at = choosePlace([...payload.keys()]);
  const [head, tail] = [payload.subarray(0, at), payload.subarray(at + 1)];
  return {
    ...request,
    payload: choose([head, tail, Buffer.concat([head, tail]), choosePlace(ODD_BODIES)]),
  };
}

/** Functions that make a route's request into a spoilt one, as Fastify's `inject` takes it. */
export const brokenRequests = fc.oneof(
  { weight: 5, arbitrary: spoiled(inField, choice, oddValue, oddText) },
  { weight: 2, arbitrary: spoiled(inHeader, choice, choice) },
  { weight: 2, arbitrary: spoiled(inBytes, choice, choice) },
  spoiled(inPath, choice, oddText),
);
