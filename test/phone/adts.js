// Valid AAC, as a phone's recorder writes it: mono, 44.1 kHz, 32 kbit/s. It decodes to silence, and each
// frame carries its number, so a test can tell which sound ended up where.
export const FRAMES_PER_SECOND = 44_100 / 1024;

const FRAME_BYTES = 93;
const HEADER = [0xff, 0xf1, 0x50, 0x40, FRAME_BYTES >> 3, ((FRAME_BYTES & 7) << 5) | 0x1f, 0xfc];
const LABEL_BYTES = 80;
const DATA_ELEMENT = [0x81, LABEL_BYTES];
const SILENT_CHANNEL = [0x01, 0x40, 0x20, 0x07];

export const adtsFrame = (number) =>
  Buffer.from([
    ...HEADER,
    ...DATA_ELEMENT,
    ...Buffer.from(`frame ${number}`.padEnd(LABEL_BYTES)),
    ...SILENT_CHANNEL,
  ]);

export const adtsRecording = (seconds) =>
  Buffer.concat(
    Array.from({ length: Math.round(seconds * FRAMES_PER_SECOND) }, (_, index) => adtsFrame(index)),
  );

/** The numbers of the frames in a file, whatever their wrapping. */
export const framesIn = (bytes) =>
  Array.from(
    Buffer.from(bytes)
      .toString("latin1")
      .matchAll(/frame (\d+) +[^ ]@/g),
    ([, number]) => Number(number),
  );
