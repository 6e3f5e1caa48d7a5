import { Platform } from "react-native";
import { audioSession, microphone } from "../../../../test/phone/doubles/expo-audio";
import { disk } from "../../../../test/phone/doubles/expo-file-system";
import { display } from "../../../../test/phone/doubles/expo-keep-awake";
import { system } from "../../../../test/phone/system";
import { filesOnPhone, startPhone, until } from "../../../../test/phone/voiceRig";

let phone, recorder, id;

beforeEach(async () => {
  phone = await startPhone({ as: "demo" });
  recorder = phone.recorder;
  id = await phone.reports.create();
});

afterEach(() => jest.restoreAllMocks());

async function startAndSpeak(seconds, decibels) {
  await recorder.start(id);
  await phone.speak(seconds, decibels);
}

/** All that the microphone heard is in one .m4a, and nothing else is left or held. */
async function expectOneNote(durationSec, ...notices) {
  const notes = await phone.finishedNotes(id);
  expect(notes).toMatchObject([{ durationSec, mimeType: "audio/mp4", frames: microphone.frames }]);
  expect(await phone.noticeKeys()).toEqual(notices.map((name) => `voice.ended.${name}`));
  expect([microphone.isHeld(), display.staysAwake()]).toEqual([false, false]);
  expect(audioSession.mode.allowsRecording).toBe(false);
  await until(() => filesOnPhone().length === 1);
  return notes[0];
}

test("Wrong duration: a recorder that reports 0 after it stopped gives a note of 10 s", async () => {
  await startAndSpeak(5, -30);
  await phone.speak(5, -6);
  expect(recorder.meter.get().seconds).toBe(10);
  expect(display.staysAwake()).toBe(true);
  expect(await phone.reports.list()).toHaveLength(1);
  await recorder.stop();

  const { waveform, sizeBytes } = await expectOneNote(10);
  expect(waveform).toEqual([...Array(32).fill(50), ...Array(32).fill(90)]);
  expect((sizeBytes * 8) / 10).toBeLessThan(34_000);
});

test("a pause frees the microphone, outlasts another app, and is not in the note", async () => {
  await startAndSpeak(3);
  await recorder.pause();
  expect([microphone.isHeld(), display.staysAwake()]).toEqual([false, false]);
  system.setAppState("background");
  system.setAppState("active");
  await phone.speak(5);
  await startAndSpeak(2);
  expect(recorder.meter.get().seconds).toBe(5);
  await recorder.stop();
  await expectOneNote(5);
});

test("Interruption loses audio: a call at 20 s, of which no event tells", async () => {
  await startAndSpeak(20);
  microphone.interrupt();
  await phone.speak(1);
  await expectOneNote(20, "interrupted");
});

test("Silent stop on lock: the note has the 10 s before the lock, and says so", async () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(28);
  await startAndSpeak(10);
  system.setAppState("background");
  await until(() => !microphone.isHeld());
  await phone.speak(20);
  system.setAppState("active");
  await phone.speak(2);
  await expectOneNote(10, "interrupted");
});

test("Backgrounding loses audio: a take stays with its report when another one begins", async () => {
  await startAndSpeak(15);
  const other = await phone.reports.create();
  await phone.record(other, 2);
  expect(await phone.finishedNotes(id)).toMatchObject([{ durationSec: 15 }]);
  expect(await phone.finishedNotes(other)).toMatchObject([{ durationSec: 2 }]);
  expect(await phone.notices.list()).toMatchObject([{ textKey: "voice.ended.left", reportId: id }]);
});

test("the system's media service dies", async () => {
  await startAndSpeak(4);
  microphone.fail();
  await phone.speak(1);
  await expectOneNote(4, "interrupted");
});

test("Silent recording: dead silence brings a warning, quiet speech none, and both are kept", async () => {
  await startAndSpeak(10, -160);
  expect(recorder.meter.get().isSilent).toBe(true);
  await recorder.stop();
  await startAndSpeak(10, -65);
  expect(recorder.meter.get().isSilent).toBe(false);
  await recorder.stop();
  const notes = await phone.finishedNotes(id);
  expect(notes.map(({ waveform }) => Math.max(...waveform))).toEqual([0, 1]);
});

test("it stops at five minutes, pauses not counted, and keeps the note", async () => {
  await startAndSpeak(10);
  await recorder.pause();
  await recorder.start(id);
  microphone.hear(289);
  await phone.speak(3);
  expect(await phone.finishedNotes(id)).toMatchObject([{ durationSec: 300 }]);
  await until(() => recorder.state.get().outcome === "limit");
});

test("a sixth note does not start, even while the fifth is being finished", async () => {
  for (let count = 0; count < 6; count += 1) {
    await startAndSpeak(1);
    if (count < 5) await recorder.stop();
  }
  expect(recorder.state.get()).toMatchObject({ phase: "idle", errorCode: "TOO_MANY_VOICE_NOTES" });
  expect(await phone.finishedNotes(id)).toHaveLength(5);
});

test("double taps give one note", async () => {
  await Promise.all([recorder.start(id), recorder.start(id)]);
  await phone.speak(2);
  await Promise.all([recorder.stop(), recorder.stop()]);
  await expectOneNote(2);
});

test("a slip of the glove and a discarded take leave nothing behind", async () => {
  await phone.record(id, 0.3);
  await until(() => recorder.state.get().outcome === "tooShort");
  await startAndSpeak(2);
  await recorder.pause();
  await startAndSpeak(2);
  await recorder.discard(recorder.state.get().take);
  expect(await phone.finishedNotes(id)).toEqual([]);
  expect(filesOnPhone()).toEqual([]);
  expect(microphone.isHeld()).toBe(false);
});

test.each([
  ["MICROPHONE_DENIED", microphone, { answer: false }],
  ["MICROPHONE_BUSY", microphone, { isBusy: true }],
  ["STORAGE_FAILED", disk, { freeBytes: 1000 }],
])("%s is explained, and the next try works", async (errorCode, part, fault) => {
  const before = { ...part };
  Object.assign(part, fault);
  await recorder.start(id);
  expect(recorder.state.get()).toMatchObject({ phase: "idle", errorCode });
  expect(microphone.isHeld()).toBe(false);

  Object.assign(part, before);
  await phone.record(id, 1);
  await expectOneNote(1);
});

test("Silent write failure: a disk that fills up ends the take while there is room for the note", async () => {
  await startAndSpeak(5);
  disk.freeBytes = 4_000_000;
  await phone.speak(1);
  await expectOneNote(6, "storageFull");
});

const sign = () => phone.reports.sign(id, { signerName: "Eva Linden", image: new Uint8Array(9) });

test("a signature waits for the note, and is refused for as long as that cannot be stored", async () => {
  await startAndSpeak(3);
  disk.freeBytes = 1000;
  await expect(sign()).rejects.toMatchObject({ code: "STORAGE_FAILED" });
  const { status, takes } = await phone.reports.get(id);
  expect([status, phone.failures.get()[takes[0].id]]).toEqual(["draft", "STORAGE_FAILED"]);

  disk.freeBytes = 2 ** 30;
  await sign();
  expect(await phone.reports.get(id)).toMatchObject({
    status: "signed",
    attachments: [{ kind: "voice", durationSec: 3 }, { kind: "signature" }],
  });
});

test("an unanswered question for permission holds nothing up, and its late yes starts nothing", async () => {
  let allow;
  microphone.answer = new Promise((resolve) => (allow = resolve));
  recorder.start(id);
  await until(() => recorder.state.get().phase === "starting");
  await sign();
  allow(true);
  await phone.speak(1);
  expect([microphone.isHeld(), recorder.state.get().phase]).toEqual([false, "idle"]);
});

test("deleting the report takes its recording along", async () => {
  await startAndSpeak(2);
  await phone.reports.remove(id);
  expect(await phone.reports.list()).toEqual([]);
  expect(await phone.noticeKeys()).toEqual([]);
  expect(filesOnPhone()).toEqual([]);
});

test("a phone that refuses ADTS records MP4 segments, which are joined as well", async () => {
  microphone.refusesAdts = true;
  await startAndSpeak(2);
  await recorder.pause();
  await phone.record(id, 3);
  await expectOneNote(5);
});

test("if the conversion fails, the raw recording is attached", async () => {
  phone = await startPhone({ loadConverter: () => Promise.reject(new Error("No converter")) });
  recorder = phone.recorder;
  await startAndSpeak(2);
  await recorder.pause();
  expect(await phone.record(id, 3)).toMatchObject({
    mimeType: "audio/aac",
    durationSec: 5,
    frames: microphone.frames,
  });
});
