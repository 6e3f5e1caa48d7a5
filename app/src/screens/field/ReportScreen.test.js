import { edit } from "@oranota/domain";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { openApp } from "../../../../test/phone/app";
import { picker } from "../../../../test/phone/doubles/@react-native-community/datetimepicker";
import { camera } from "../../../../test/phone/doubles/expo-image-picker";
import { startRuntime } from "../../../../test/phone/runtime";
import { svgView } from "../../../../test/phone/svgView";
import databases from "../../libs/databases";

const { pictures } = globalThis.host;

// Searching the whole app is slow. Without a pause between two searches, the store would get no turn.
const find = (search) =>
  waitFor(() => new Promise((resolve) => setTimeout(resolve, 50)).then(search));

const see = (text) => find(() => screen.getAllByText(text));

/** Presses what has this text or label, and of several the one on top. */
async function press(name) {
  const named = () => screen.queryAllByText(name).at(-1) ?? screen.getByLabelText(name);
  fireEvent.press(await find(named));
}

const photo = async () => ({ bytes: await pictures.turnedJpeg(6), mimeType: "image/jpeg" });

function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), "blur");
}

function drawLine() {
  const pad = screen.getByLabelText("Signature pad");
  const at = (x) => ({ nativeEvent: { pageX: x, pageY: 500, locationX: 10, locationY: 50 } });
  fireEvent(pad, "responderGrant", at(30));
  fireEvent(pad, "responderMove", at(300));
  fireEvent(pad, "responderRelease", at(300));
}

async function openDraft(services) {
  const runtime = await startRuntime({ as: "demo", services });
  const { reports, projects } = runtime.workspace;
  const id = await reports.create({ projectId: await projects.create({ name: "Roof repair" }) });
  await openApp(`reports/${id}`, runtime);
  await see("Start");
  return { reports, id, stored: () => reports.get(id) };
}

test("a night shift is picked on the phone's clock, signed and submitted", async () => {
  const { stored } = await openDraft();
  type("Start", "2230");
  await press("End: choose on the clock");
  await waitFor(() => expect(picker.shown).toMatchObject({ mode: "time" }));
  await waitFor(() => picker.choose(new Date(2024, 0, 15, 1, 15)));
  if (Platform.OS === "ios") await press("Done");
  await see("Does this entry end the next day?");
  await press("Ends the next day");
  await see("2 h 45 min");

  await press("Sign");
  await see("Your name");
  type("Your name", " Eva Linden ");
  drawLine();
  svgView.answersWithNothing = true;
  await press("Confirm");
  await see("Something went wrong. Please try again.");
  expect(await stored()).toMatchObject({ status: "draft", attachments: [] });

  svgView.answersWithNothing = false;
  await find(() => screen.getByRole("button", { name: "Confirm", disabled: false }));
  await press("Confirm");
  await see("Signed. Submit the report now?");
  await press("Submit");
  await see("Submitted");
  expect(await stored()).toMatchObject({
    totalMinutes: 165,
    signature: { signerName: "Eva Linden" },
    attachments: [{ kind: "signature", sizeBytes: (await pictures.transparentPng()).length }],
  });
});

test("the store refuses a signature for another wording than was shown", async () => {
  const { reports } = (await startRuntime({ as: "demo" })).workspace;
  const id = await reports.create();
  const shown = await reports.get(id);
  await reports.change(id, (report) => edit(report, { description: "And a new boiler" }));
  const signing = reports.sign(id, { shown, signerName: "Eva", image: new Uint8Array(8) });
  await expect(signing).rejects.toThrow("REPORT_CHANGED");
});

test("on a full disk the text stays, and is saved once there is room", async () => {
  let isFull = false;
  async function open(name) {
    const db = await databases.open(name);
    const exec = (sql) =>
      isFull && sql === "COMMIT" ? Promise.reject(new Error("Disk full")) : db.exec(sql);
    return { ...db, exec };
  }
  const { stored } = await openDraft({ databases: { ...databases, open } });
  isFull = true;
  type("Activity", "Flashing renewed");
  await see(/not saved yet/);
  expect(screen.getByLabelText("Activity")).toHaveDisplayValue("Flashing renewed");
  await press("Back");
  await press("Keep editing");

  isFull = false;
  await find(() => expect(screen.queryAllByText(/not saved yet/).length).toBe(0));
  expect((await stored()).entries[0].activity).toBe("Flashing renewed");
});

test("a denied camera is explained, and the library still works", async () => {
  const { stored } = await openDraft();
  camera.willBeAllowed = false;
  await press("Attach photo");
  await press("Take photo");
  await see("Open settings");

  camera.next = [{ bytes: "Order a valve" }, await photo()];
  await press("From library");
  await see("1 file was not attached");
  await press("OK");

  Object.assign(camera, { willBeAllowed: true, next: [await photo()] });
  await press("Take photo");
  await see("2 of 20");
  expect((await stored()).attachments).toHaveLength(2);
});

test("when the system ends the app behind the camera, the photo is recovered or said to be lost", async () => {
  const { id } = await openDraft();
  type("Start", "7");
  Object.assign(camera, { endsTheApp: true, next: [await photo()] });
  await press("Attach photo");
  await press("Take photo");
  await waitFor(() => expect(camera.isOpen).toBe(true));

  const restarted = await startRuntime();
  camera.finishLate();
  await openApp("reports", restarted);
  const isKept = Platform.OS === "android";
  await see(isKept ? /The photo is now in the report/ : /add the photo again/);
  const report = await restarted.workspace.reports.get(id);
  expect([report.entries[0].start, report.attachments.length]).toEqual(["07:00", Number(isKept)]);
});
