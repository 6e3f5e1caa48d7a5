import { edit, unsign } from "@oranota/domain";
import fc from "fast-check";
import { FRAMES_PER_SECOND, framesIn } from "../../../../test/phone/adts";
import { microphone } from "../../../../test/phone/doubles/expo-audio";
import { disk } from "../../../../test/phone/doubles/expo-file-system";
import { display } from "../../../../test/phone/doubles/expo-keep-awake";
import { createFirm } from "../../../../test/phone/runtime";
import { later, system } from "../../../../test/phone/system";
import { filesOnPhone, startPhone, until } from "../../../../test/phone/voiceRig";

async function speakingOn(as, seconds) {
  const phone = await startPhone({ as });
  const id = await phone.reports.create({ projectId: as.project?.id, date: "2027-03-04" });
  await phone.recorder.start(id);
  await phone.sync?.whenIdle();
  await phone.speak(seconds);
  return { phone, id };
}

test("Unfinished file: killed at 30 s in mid-frame, the note is recovered and reaches the server", async () => {
  const firm = await createFirm();
  const { phone, id } = await speakingOn(firm, 30);
  await phone.kill();
  disk.moveContainer();
  disk.clearCache();

  const restarted = await startPhone();
  const [note] = await restarted.finishedNotes(id);
  expect(note).toMatchObject({ durationSec: 30, waveform: Array(64).fill(67) });
  expect(await restarted.noticeKeys()).toEqual(["voice.ended.recovered"]);
  await restarted.sync.syncNow();
  const [sent] = (await firm.worker.must("GET", `/reports/${id}`)).attachments;
  expect(sent.mimeType).toBe("audio/mp4");
  expect(framesIn(await firm.worker.must("GET", sent.remoteUrl))).toEqual(microphone.frames);
});

test.each([
  ["was submitted elsewhere", (report) => ({ ...report, status: "submitted" })],
  ["was signed elsewhere", (report) => ({ ...report, status: "signed" })],
  [
    "has five notes by now",
    (report) =>
      edit(report, {
        attachments: [..."abcde"].map((id) => ({ id, kind: "voice", sizeBytes: 1 })),
      }),
  ],
])("if its report %s, the note goes on a new draft of that day", async (_, change) => {
  const { phone, id } = await speakingOn("demo", 3);
  await phone.reports.change(id, change);
  await phone.kill();

  const { notices, reports, finishedNotes } = await startPhone();
  await until(async () => (await notices.list()).length > 0);
  const [{ textKey, reportId }] = await notices.list();
  expect(textKey).toBe("voice.ended.moved");
  expect(reportId).not.toBe(id);
  expect(await reports.get(reportId)).toMatchObject({ status: "draft", date: "2027-03-04" });
  expect(await finishedNotes(reportId)).toMatchObject([{ frames: microphone.frames }]);
});

test("a killed MP4 segment cannot be played: the others are kept, and a notice says so", async () => {
  microphone.refusesAdts = true;
  const { phone, id } = await speakingOn("demo", 2);
  await phone.recorder.pause();
  await phone.recorder.start(id);
  await phone.speak(4);
  await phone.kill();

  const restarted = await startPhone();
  expect(await restarted.finishedNotes(id)).toMatchObject([{ durationSec: 2 }]);
  expect(await restarted.noticeKeys()).toContain("voice.ended.lost");
});

test("a take that sign-out could not finish is counted, and waits for its own account", async () => {
  const [firm, otherFirm] = [await createFirm(), await createFirm()];
  const { phone, id } = await speakingOn(firm, 3);
  const frames = [...microphone.frames];
  expect(await phone.outbox.list()).toEqual([]);
  expect(await phone.outbox.countOnlyHere()).toMatchObject({ reports: 1 });
  disk.freeBytes = 1000;
  await phone.session.leave();
  expect(microphone.isHeld()).toBe(false);
  disk.freeBytes = 2 ** 30;

  const { phone: other } = await speakingOn(otherFirm, 1);
  await other.settle();
  expect(await other.allNotes()).toMatchObject([{ durationSec: 1 }]);

  const returned = await startPhone({ as: firm });
  expect(await returned.finishedNotes(id)).toMatchObject([{ frames }]);
});

test("leaving the demo removes its recordings, finished or not", async () => {
  const { phone } = await speakingOn("demo", 3);
  disk.freeBytes = 1000;
  await phone.session.leave();
  expect(filesOnPhone()).toEqual([]);
});

test("taps, interruptions and kills in any order lose no sound and leave nothing behind", async () => {
  const step = fc.record({
    name: fc.constantFrom(
      ...["start", "start", "start", "start", "pause", "stop", "discard", "sign"],
      ...["call", "lock", "mediaFailure", "kill", "kill"],
    ),
    report: fc.nat(1),
    // The next step comes before this one has been answered.
    isHasty: fc.boolean(),
    isDiskFull: fc.nat(7).map((eighth) => eighth === 7),
    callsToLive: fc.nat(40),
  });
  microphone.isAllowed = true;

  async function run(steps) {
    let phone = await startPhone({ as: "demo" });
    const ids = [await phone.reports.create(), await phone.reports.create()];
    const framesByTake = new Map();
    const discarded = new Set();

    function speak() {
      const before = microphone.frames.length;
      microphone.hear(1);
      const { id } = phone.recorder.state.get().take ?? {};
      framesByTake.set(id, [...(framesByTake.get(id) ?? []), ...microphone.frames.slice(before)]);
      phone.services.clock.advance(1000);
    }

    const actions = {
      start: ({ report }) => phone.recorder.start(ids[report]),
      pause: () => phone.recorder.pause(),
      stop: () => phone.recorder.stop(),
      discard() {
        const { take } = phone.recorder.state.get();
        return take && discarded.add(take.id) && phone.recorder.discard(take);
      },
      sign: ({ report }) =>
        phone.reports
          .sign(ids[report], { signerName: "Eva", image: new Uint8Array(9) })
          .then(() => phone.reports.change(ids[report], unsign)),
      call: microphone.interrupt,
      lock: () => ["background", "active"].forEach(system.setAppState),
      mediaFailure: microphone.fail,
    };

    for (const { name, isHasty, isDiskFull, ...details } of steps) {
      disk.freeBytes = isDiskFull ? 1000 : 2 ** 30;
      if (name === "kill") {
        await phone.kill(details.callsToLive);
        phone = await startPhone();
      } else {
        const done = Promise.allSettled([actions[name](details)]);
        if (!isHasty) await done.then(later);
      }
      speak();
    }
    disk.freeBytes = 2 ** 30;
    // A kill just before a recorder starts leaves an empty file, which goes with the next recording.
    await phone.record(await phone.reports.create(), 0);
    phone = await startPhone();
    await phone.settle();

    const notes = await phone.allNotes();
    const kept = notes.map(({ frames }) => frames).sort(([a], [b]) => a - b);
    // A discard that is cut short keeps the take whole.
    const said = [...framesByTake]
      .filter(([id, [first]]) => !discarded.has(id) || kept.some(([start]) => start === first))
      .map(([, frames]) => frames);
    expect(kept).toEqual(said.filter((frames) => frames.length > 0));
    expect([microphone.isHeld(), display.staysAwake()]).toEqual([false, false]);
    expect(filesOnPhone().filter((name) => !name.endsWith(".png"))).toEqual(
      notes.map(({ localPath }) => localPath).sort(),
    );
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 30, size: "max" }), run), {
    seed: 4,
    numRuns: Number(process.env.VOICE_RUNS ?? 45),
    endOnFailure: true,
  });
  expect(microphone.frames.length / FRAMES_PER_SECOND).toBeGreaterThan(50);
});
