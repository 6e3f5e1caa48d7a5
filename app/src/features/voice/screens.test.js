import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { openApp } from "../../../../test/phone/app";
import { loudspeaker, microphone } from "../../../../test/phone/doubles/expo-audio";
import { disk } from "../../../../test/phone/doubles/expo-file-system";
import { startRuntime } from "../../../../test/phone/runtime";

const last = async (role, name) => (await screen.findAllByRole(role, { name })).at(-1);
const press = async (name) => fireEvent.press(await last("button", name));

async function start() {
  await press("Start recording");
  await screen.findByText("Recording");
}

beforeEach(async () => {
  const runtime = await startRuntime({ as: "demo" });
  await openApp(`reports/${await runtime.workspace.reports.create()}`, runtime);
  await press("Record voice");
});

test("from a denied microphone to a note that a screen reader can play", async () => {
  microphone.answer = false;
  await press("Start recording");
  await press("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();

  microphone.isAllowed = true;
  await start();
  microphone.hear(270, -160);
  await screen.findByText("0:30 left");
  await screen.findByText(/The microphone hears nothing/);
  microphone.hear(31);
  await screen.findByText(/The 5 minutes are up/);

  fireEvent(await last("slider", "Voice note 1"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  await press("Play");
  await waitFor(() => expect(loudspeaker.sounds()).toMatchObject([{ currentTime: 5 }]));
  await press("Close");
  await waitFor(() => expect(loudspeaker.isHeld()).toBe(false));
});

test("a take that a full disk holds up can be tried again, and the fifth note turns the button off", async () => {
  for (let count = 1; count <= 5; count += 1) {
    await start();
    microphone.hear(1);
    if (count === 5) disk.freeBytes = 1000;
    await press("Stop");
    await screen.findAllByText(count < 5 ? `Voice note ${count}` : /is not on the report yet/);
  }
  disk.freeBytes = 2 ** 30;
  await press("Retry");
  await screen.findAllByText("Voice note 5");
  expect(await last("button", "Start recording")).toBeDisabled();
  expect(screen.getByText(/This report has its 5 voice notes/)).toBeOnTheScreen();
});
