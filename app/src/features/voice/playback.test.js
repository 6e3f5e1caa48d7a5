import { loudspeaker, microphone } from "../../../../test/phone/doubles/expo-audio";
import { createFirm } from "../../../../test/phone/runtime";
import { system } from "../../../../test/phone/system";
import { startPhone, until } from "../../../../test/phone/voiceRig";

async function withTwoNotes(as = "demo") {
  const phone = await startPhone({ as });
  const id = await phone.reports.create({ projectId: as.project?.id });
  return { ...phone, id, a: await phone.record(id, 5), b: await phone.record(id, 3) };
}

/** Waits until the note sounds, and gives all that does. */
async function hearing({ localPath }) {
  await until(() => loudspeaker.sounds().some(({ path }) => path === localPath));
  return loudspeaker.sounds();
}

test("No single owner of audio: one note sounds at a time, and none while recording", async () => {
  const { player, recorder, speak, session, id, a, b } = await withTwoNotes();
  await player.play(a);
  await hearing(a);
  await Promise.all([player.play(b), player.play(a), player.play(b)]);
  expect(await hearing(b)).toHaveLength(1);

  await recorder.start(id);
  await player.play(a);
  const before = microphone.frames.length;
  await speak(1);
  expect(loudspeaker.isHeld()).toBe(false);
  expect(microphone.frames.length - before).toBe(43);

  await recorder.stop();
  await player.play(a);
  await hearing(a);
  await session.leave();
  expect(loudspeaker.isHeld()).toBe(false);
});

test("a note goes on from where it was left, at the chosen speed, and the next one follows", async () => {
  const { player, a, b } = await withTwoNotes();
  player.seek(a, 1.5);
  player.seek(b, 2);
  await player.play(a, [b]);
  player.setRate(2);
  expect(await hearing(a)).toMatchObject([{ currentTime: 1.5, rate: 2 }]);
  loudspeaker.listen(1);
  await until(() => player.state.get().positions[a.id] === 3.5);

  loudspeaker.listen(1);
  expect(await hearing(b)).toMatchObject([{ currentTime: 0, rate: 2 }]);
  loudspeaker.listen(2);
  await until(() => !loudspeaker.isHeld());
  expect(player.state.get()).toMatchObject({ noteId: null, positions: { [a.id]: 0, [b.id]: 0 } });
});

test.each([
  ["a call", loudspeaker.interrupt],
  ["the lock screen", () => system.setAppState("background")],
])("after %s a note does not start again by itself", async (_, interrupt) => {
  const { player, a } = await withTwoNotes();
  await player.play(a);
  await hearing(a);
  loudspeaker.listen(2);
  await until(() => player.state.get().positions[a.id] === 2);
  interrupt();
  await until(() => !player.state.get().noteId);
  system.setAppState("active");
  expect(loudspeaker.sounds()).toEqual([]);
  await player.play(a);
  expect(await hearing(a)).toMatchObject([{ currentTime: 2 }]);
});

test("a note from the server is fetched once, and then plays without a network", async () => {
  const firm = await createFirm();
  const first = await withTwoNotes(firm);
  await first.sync.syncNow();
  await first.session.leave();

  const { player, reports } = await startPhone({ as: firm });
  const firstNote = async () => (await reports.get(first.id)).attachments[0];
  system.setNetwork(false);
  await player.play(await firstNote());
  expect(player.state.get().failure).toMatchObject({ code: "NO_CONNECTION" });
  system.setNetwork(true);
  await player.play(await firstNote());
  system.setNetwork(false);
  await player.play(await firstNote());
  expect(await hearing(await firstNote())).toHaveLength(1);
});

test("a file that the phone cannot play says so", async () => {
  const { player, files, a } = await withTwoNotes();
  await files.write(a.localPath, new Uint8Array(500));
  await player.play(a);
  await until(() => !loudspeaker.isHeld());
  expect(player.state.get().failure).toEqual({ noteId: a.id, code: "CANNOT_PLAY" });
});
