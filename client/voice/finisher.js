// Turns takes into voice notes. A take is forgotten only by the commit that attaches its note.
import { LIMITS, Refusal } from "@oranota/domain";
import { createObservable } from "../observable.js";
import { createQueue } from "../queue.js";
import { onStorage } from "../store/database.js";
import { addNotice } from "../store/notices.js";
import { forgetSegments } from "../store/takes.js";
import { holdsSound, recordedType } from "./format.js";
import { peaksOf } from "./levels.js";

// Anything shorter is a glove that hit the button twice.
const SHORTEST_SECONDS = 0.5;

// A recorder that has run for this long must have written something.
const WRITTEN_AFTER_SECONDS = 2;

/** The endings that the user did not ask for, and may not have seen. */
const NOTICES = {
  left: "voice.ended.left",
  interrupted: "voice.ended.interrupted",
  storageFull: "voice.ended.storageFull",
  recovered: "voice.ended.recovered",
  moved: "voice.ended.moved",
  lost: "voice.ended.lost",
};

const TAKES_NO_NOTE = [
  "NOT_FOUND",
  "REPORT_SIGNED",
  "REPORT_SUBMITTED",
  "REPORT_REVIEWED",
  "TOO_MANY_VOICE_NOTES",
];

function joinBytes(parts) {
  const whole = new Uint8Array(parts.reduce((size, { length }) => size + length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

const secondsOf = (segments) => segments.reduce((total, { seconds }) => total + seconds, 0);

/** ADTS frames stand alone, so their segments can be strung together. Other formats' cannot. */
function rawNotes(segments) {
  const canJoin = segments.every(({ bytes }) => recordedType(bytes) === "audio/aac");
  return (canJoin ? [segments] : segments.map((segment) => [segment])).map((group) => ({
    segments: group,
    bytes: joinBytes(group.map(({ bytes }) => bytes)),
    seconds: Math.min(secondsOf(group), LIMITS.voiceSeconds),
  }));
}

export function createFinisher({ store, workspace, microphone }) {
  const { db, takes, reports } = store;
  // The code of the error that stopped a take, by its id.
  const state = createObservable({});
  const inTurn = createQueue();

  async function collect(take) {
    const segments = await takes.segmentsOf(take);
    for (const { name } of segments) await onStorage(() => microphone.collect(workspace, name));
    return segments;
  }

  async function notesFrom(segments) {
    if (segments.length === 0) return [];
    try {
      const { toM4a } = await microphone.loadConverter();
      const note = await toM4a(segments.map(({ bytes }) => bytes));
      if (note.seconds >= SHORTEST_SECONDS) return [{ ...note, segments }];
      return secondsOf(segments) < WRITTEN_AFTER_SECONDS ? [] : rawNotes(segments);
    } catch {
      return rawNotes(segments);
    }
  }

  function attach(reportId, { bytes, seconds, segments }, notice) {
    const file = {
      kind: "voice",
      bytes,
      mimeType: recordedType(bytes),
      durationSec: Math.round(seconds * 10) / 10,
      waveform: peaksOf(
        segments.flatMap(({ levels }) => levels),
        LIMITS.waveformBars,
      ),
    };
    return reports.addFile(reportId, file, {
      async alongside(tx) {
        await forgetSegments(tx, segments);
        if (notice) await addNotice(tx, notice, reportId);
      },
    });
  }

  async function draftLike(reportId) {
    const { projectId, date, type } = (await reports.get(reportId)) ?? {};
    return reports.create({ projectId, type, ...(date && { date }) });
  }

  /** Gives the `ending` as it was told, or "moved" if the report could not take the notes. */
  async function attachAll({ reportId }, notes, ending) {
    // A phone's recorder stops at the limit by itself, which looks like an interruption.
    if (ending === "interrupted" && secondsOf(notes) > LIMITS.voiceSeconds - 1) ending = "limit";
    for (const note of notes) {
      await attach(reportId, note, note === notes[0] && NOTICES[ending]).catch(async (error) => {
        if (!TAKES_NO_NOTE.includes(error.code)) throw error;
        reportId = await draftLike(reportId);
        ending = "moved";
        await attach(reportId, note, NOTICES.moved);
      });
    }
    return ending;
  }

  /** Forgets segments that gave no note, and tells whether there should have been sound in them. */
  async function dropEmpty({ reportId }, segments, ending) {
    if (segments.length === 0) return false;
    const isLoss =
      ending === "storageFull" || segments.some(({ seconds }) => seconds >= WRITTEN_AFTER_SECONDS);
    await db.write(async (tx) => {
      await forgetSegments(tx, segments);
      if (isLoss) await addNotice(tx, NOTICES.lost, reportId);
    });
    return isLoss;
  }

  /** Gives what became of the take: its `ending`, unless there is something more important to say. */
  async function finish(take, ending) {
    const segments = await collect(take);
    for (const segment of segments) segment.bytes = joinBytes(await takes.readParts(segment));
    const notes = await notesFrom(segments.filter(({ bytes }) => holdsSound(bytes)));
    const unused = segments.filter((each) => !notes.some((note) => note.segments.includes(each)));
    const isLoss = await dropEmpty(take, unused, ending);
    const outcome = notes.length > 0 ? await attachAll(take, notes, ending) : "tooShort";
    await Promise.allSettled([takes.removeParts(segments)]);
    return isLoss ? "lost" : outcome;
  }

  async function discard(take) {
    const segments = await collect(take);
    await db.write((tx) => forgetSegments(tx, segments));
    await Promise.allSettled([takes.removeParts(segments)]);
  }

  /** A take for which the work fails stays as it is, for another try. */
  const attempting = (work) => (take, ending) =>
    inTurn(() => {
      state.set({ [take.id]: undefined });
      return work(take, ending).catch((error) => {
        state.set({ [take.id]: error instanceof Refusal ? error.code : "UNEXPECTED" });
        throw error;
      });
    });

  return {
    state,
    finish: attempting(finish),
    discard: attempting(discard),
    whenIdle: () => inTurn(() => {}),
  };
}
