import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { ERROR_STATUS } from "@oranota/domain";
import { createOrganization } from "@oranota/server/src/features/users/invitations.js";

/** Gives `call(method, path, body, headers)`, which answers `{ status, headers, body }`. */
export const caller = (url, accessToken) => async (method, path, body, headers) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url + path, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { "content-type": "application/json" }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const gotJson =
    response.headers.get("content-type")?.startsWith("application/json") && bytes.length > 0;
  return {
    status: response.status,
    headers: response.headers,
    body: gotJson ? JSON.parse(bytes) : bytes,
  };
};

/** Makes a `call` give the body alone, and throw unless it succeeded. */
export const insisting =
  (call) =>
  async (method, path, ...rest) => {
    const { status, body } = await call(method, path, ...rest);
    if (status >= 300) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  };

/** The code that a `call` was refused with, after checking that the refusal has the one shape. */
export async function refusalOf(answer) {
  const { status, body } = await answer;
  assert.equal(typeof body.error?.message, "string", `${status} came with no refusal`);
  assert.equal(status, ERROR_STATUS[body.error.code]);
  return body.error.code;
}

export const newAddress = () => `${randomUUID()}@example.org`;

/** The code of the password link in an address or in a mail's text. */
export const codeIn = (text) => /\/app\/invite\?code=([\w-]+)/.exec(text)[1];

async function accept({ url }, { invitationUrl }) {
  const password = randomUUID();
  const code = codeIn(invitationUrl);
  const { user, ...tokens } = await insisting(caller(url))("POST", "/auth/accept-invitation", {
    code,
    password,
  });
  const call = caller(url, tokens.accessToken);
  return { ...user, ...tokens, password, call, must: insisting(call) };
}

/**
 * A new firm with an `admin`, a `worker` and a `project` of theirs. A person has their user's fields,
 * a random `password`, tokens, `call`, and `must`, which is `call` made insisting.
 */
export async function createFirm(server, { name = "Berger Haustechnik", language = "en" } = {}) {
  const first = { name, language, email: newAddress(), displayName: "Anna Berger" };
  const admin = await accept(
    server,
    await createOrganization({ ...server, publicUrl: server.url }, first),
  );

  const addUser = async (fields) =>
    accept(
      server,
      await admin.must("POST", "/users", {
        email: newAddress(),
        displayName: "Jan Kowal",
        role: "worker",
        ...fields,
      }),
    );

  async function addProject(fields, people) {
    const path = `/projects/${randomUUID()}`;
    await admin.must("PUT", path, fields);
    return admin.must("PATCH", path, { assignedUserIds: people.map(({ id }) => id) });
  }

  const worker = await addUser();
  const project = await addProject(
    {
      name: "Heating plant",
      number: "P-104",
      customerName: "Linden School",
      address: "Lindenstraße 4, Kassel",
    },
    [worker],
  );
  return { admin, worker, project, addUser, addProject };
}
