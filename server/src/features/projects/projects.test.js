import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { createFirm, refusalOf } from "@oranota/test/support/firm.js";
import { startServer } from "@oranota/test/support/server.js";

const server = await startServer();
after(() => server.close());

const list = (admin, query) => admin.must("GET", `/admin/projects?${new URLSearchParams(query)}`);
const namesOf = ({ projects }) => projects.map(({ name }) => name);

test("the office's search ignores case and accents, and takes % and _ as they are", async () => {
  const { admin, project, addProject } = await createFirm(server);
  await addProject({ name: "Łódź Café", customerName: "100% Bau" }, []);
  const found = async (query) => namesOf(await list(admin, query));

  assert.deepEqual(await found({ search: " CAFE  lodz " }), ["Łódź Café"]);
  assert.deepEqual(await found({ search: "lindenstrasse p-104" }), ["Heating plant"]);
  assert.deepEqual(await found({ search: "%" }), ["Łódź Café"]);
  assert.deepEqual(await found({ search: "_" }), []);

  await admin.must("PATCH", `/projects/${project.id}`, { name: "Ölheizung", status: "archived" });
  assert.deepEqual(await found({ search: "olheiz", status: "archived" }), ["Ölheizung"]);
  assert.deepEqual(await found({ status: "active" }), ["Łódź Café"]);
});

test("the pages hold every project once, also among those of one name", async () => {
  const { admin } = await createFirm(server);
  for (let count = 0; count < 60; count++)
    await admin.must("PUT", `/projects/${randomUUID()}`, { name: "Annex" });

  const first = await list(admin, {});
  const second = await list(admin, { cursor: first.nextCursor });
  assert.equal(new Set([...first.projects, ...second.projects].map(({ id }) => id)).size, 61);
  assert.deepEqual(namesOf(second), [...Array(10).fill("Annex"), "Heating plant"]);
  assert.equal(second.nextCursor, null);
});

test("devices pull a new, a changed and a deleted contact", async () => {
  const { admin, worker, project } = await createFirm(server);
  const path = `/projects/${project.id}/contacts/${randomUUID()}`;
  let page = await worker.must("GET", "/projects");
  async function pulledAfter(method, contact) {
    await admin.must(method, path, contact);
    page = await worker.must("GET", `/projects?since=${page.cursor}`);
    return page.projects[0].contacts.map(({ name, email }) => [name, email]);
  }

  assert.deepEqual(await pulledAfter("PUT", { name: " Eva " }), [["Eva", ""]]);
  assert.deepEqual(await pulledAfter("PUT", { name: "Eva", email: "Eva@Example.org " }), [
    ["Eva", "eva@example.org"],
  ]);
  assert.deepEqual(await pulledAfter("DELETE"), []);
});

test("assigning another firm's user is refused, and changes nothing", async () => {
  const [{ admin, project }, other] = await Promise.all([createFirm(server), createFirm(server)]);
  const path = `/projects/${project.id}`;
  const change = { name: "Renamed", assignedUserIds: [other.worker.id] };
  assert.equal(await refusalOf(admin.call("PATCH", path, change)), "NOT_FOUND");
  assert.deepEqual(await admin.must("GET", path), project);
});
