// The phone's libs under the real client, against the real server.
import { blankEntry, edit } from "@oranota/domain";
import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import services from ".";
import { scheduler } from "../../../test/phone/doubles/expo-background-task";
import { Directory, disk, File, Paths } from "../../../test/phone/doubles/expo-file-system";
import { keychain } from "../../../test/phone/doubles/expo-secure-store";
import { shareSheet } from "../../../test/phone/doubles/expo-sharing";
import { closeApp, createFirm, newRuntime, startRuntime } from "../../../test/phone/runtime";
import { system } from "../../../test/phone/system";

// The start of a PNG, filled up to take several slices.
const IMAGE = Uint8Array.from({ length: 900_000 }, (_, index) => index % 251);
IMAGE.set(
  Uint8Array.from(
    atob("iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQ=="),
    (byte) => byte.charCodeAt(0),
  ),
);

async function submitReport({ reports }, projectId) {
  const id = await reports.create({ projectId });
  const entry = { ...blankEntry(services.crypto.uuid()), start: "07:00", end: "15:00" };
  await reports.change(id, (report) => edit(report, { entries: [entry] }));
  await reports.sign(id, { signerName: "Eva Linden", image: IMAGE });
  await reports.submit(id);
  return id;
}

/** Signs in and submits a report with no network. `expectArrival` checks it at the office. */
async function submitOffline() {
  const firm = await createFirm();
  const runtime = await startRuntime({ as: firm });
  await waitFor(() => expect(scheduler.registered.size).toBe(1));
  system.setNetwork(false);
  const id = await submitReport(runtime.workspace, firm.project.id);
  await runtime.workspace.sync.whenIdle();
  const atOffice = () => firm.admin.call("GET", `/reports/${id}`);
  expect((await atOffice()).status).toBe(404);

  async function expectArrival() {
    const { attachments } = (await atOffice()).body;
    expect((await firm.admin.must("GET", attachments[0].remoteUrl)).equals(IMAGE)).toBe(true);
  }
  return { ...runtime, atOffice, expectArrival };
}

const namesIn = (...parts) => new Directory(...parts).list().map(({ name }) => name);

test("a queued report arrives after an update has moved the app's folder", async () => {
  const { expectArrival } = await submitOffline();
  await closeApp();
  disk.moveContainer();
  disk.clearCache();
  system.setNetwork(true);
  await startRuntime();
  await expectArrival();
});

test("a file is read by range, and one that did not fit on the disk is a failure", async () => {
  const files = services.files("one");
  await files.write("a.png", IMAGE.subarray(1, 4));
  expect([...(await files.read("a.png", 1, 100))]).toEqual([...IMAGE.subarray(2, 4)]);
  expect(await files.read("missing.png")).toBeNull();
  await files.remove("missing.png");
  expect(await files.list()).toEqual(["a.png"]);
  disk.freeBytes = 1000;
  await expect(files.write("b.png", IMAGE)).rejects.toThrow();
});

test("signing out with nothing unsent leaves no database, file or token", async () => {
  const { session, workspace } = await submitOffline();
  system.setNetwork(true);
  await workspace.sync.whenIdle();
  await session.leave();
  await waitFor(() => expect(keychain.entries.size).toBe(0));
  expect(namesIn(Paths.document, "SQLite").filter((name) => name.includes("account"))).toEqual([]);
  expect(namesIn(Paths.document, "workspaces")).toEqual([]);
});

test("a keychain that will not open signs nobody out", async () => {
  const { atOffice, expectArrival } = await submitOffline();
  await closeApp();
  system.setNetwork(true);
  keychain.state = "restarted";
  const { session, workspace } = await startRuntime();
  expect(session.state.get().phase).toBe("open");
  expect((await atOffice()).status).toBe(404);

  keychain.state = "unlocked";
  system.setAppState("active");
  await workspace.sync.whenIdle();
  await expectArrival();
});

test("the network is followed across the background, with no call to anybody", async () => {
  const fetch = jest.fn(() => new Promise(() => {}));
  globalThis.fetch = fetch;
  const listener = jest.fn();
  const unsubscribe = services.network.subscribe(listener);
  system.setNetwork(false);
  expect(listener).toHaveBeenLastCalledWith(false);
  system.setAppState("background");
  system.setNetwork(true);
  system.setAppState("active");
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
  expect(fetch).not.toHaveBeenCalled();
  unsubscribe();
});

test("a shared file has a safe name, and outlasts the next one", async () => {
  for (const name of ["../Plan: Łódź [2].pdf", `${"図".repeat(200)}.pdf`])
    await services.sharing.share({ name, bytes: IMAGE, mimeType: "application/pdf" });
  const [first, second] = shareSheet.shared;
  expect(first.name).toBe("__Plan_ Łódź _2_.pdf");
  expect(second.name).toMatch(/^図+\.pdf$/);
  expect(new File(first.uri).size).toBe(IMAGE.length);
});

describe("in the background", () => {
  test("a locked phone starts the app for the task alone, and the report arrives", async () => {
    const { expectArrival } = await submitOffline();
    await newRuntime();
    keychain.state = "locked";
    system.setAppState("background");
    system.setNetwork(true);
    await scheduler.run();
    await closeApp();
    await expectArrival();
  });

  test("a running app sends, although it may not have heard that the network is back", async () => {
    const { session, workspace, expectArrival } = await submitOffline();
    system.setAppState("background");
    system.setNetwork(true);
    await Promise.all([scheduler.run(), scheduler.run()]);
    expect(session.state.get().workspace).toBe(workspace);
    await closeApp();
    await expectArrival();
  });

  test("a run that hangs ends when its time is up", async () => {
    await submitOffline();
    const timers = [];
    await newRuntime({
      databases: { open: () => new Promise((_, reject) => timers.push(reject)) },
      clock: { after: (_, action) => timers.push(action) && (() => {}) },
    });
    const run = scheduler.run();
    await waitFor(() => expect(timers).toHaveLength(2));
    const [endBudget, failOpening] = timers;
    if (Platform.OS === "ios") scheduler.expiryListeners.forEach((listener) => listener());
    else endBudget();
    await run;
    expect(scheduler.expiryListeners.size).toBe(0);

    failOpening();
    await closeApp();
    expect(scheduler.registered.size).toBe(1);
  });

  test("the task is registered only while an account is open", async () => {
    const { session } = await submitOffline();
    expect([...scheduler.registered.values()]).toEqual([{ minimumInterval: 15 }]);
    await session.enterDemo();
    await waitFor(() => expect(scheduler.registered.size).toBe(0));
  });

  test("a phone that refuses the task still signs in", async () => {
    scheduler.isRefusing = true;
    const { session } = await startRuntime({ as: await createFirm() });
    expect(session.state.get().phase).toBe("open");
  });
});
