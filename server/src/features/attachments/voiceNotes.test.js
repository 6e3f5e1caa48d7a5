import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { toM4a } from "@oranota/client/voice/m4a.js";
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from "mediabunny";
import { adtsRecording } from "../../../../test/phone/adts.js";
import { createFirm } from "../../../../test/support/firm.js";
import { draftBody, listing, sampleFile, sliceForm } from "../../../../test/support/samples.js";
import { startServer } from "../../../../test/support/server.js";

let server, firm;
before(async () => (firm = await createFirm((server = await startServer()))));
after(() => server.close());

const note = (fields) => ({ ...listing(sampleFile("voice")), ...fields });

const announce = (attachments, path = `/reports/${randomUUID()}`) =>
  firm.worker.call("PUT", path, draftBody(firm.project.id, { attachments }));

async function upload(bytes) {
  const path = `/reports/${randomUUID()}`;
  const listed = listing({ ...sampleFile("voice"), bytes });
  await announce([listed], path);
  return firm.worker.call("POST", `${path}/attachments`, sliceForm(listed.id, bytes));
}

async function film(format) {
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedVideoPacketSource("vp8");
  output.addVideoTrack(source);
  await output.start();
  await source.add(new EncodedPacket(new Uint8Array(500), "key", 0, 1), {
    decoderConfig: { codec: "vp8", codedWidth: 16, codedHeight: 16 },
  });
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

test("a report takes five voice notes of 305 s and 6 MB, and names the limit beyond that", async () => {
  const five = Array.from({ length: 5 }, () => note({ durationSec: 305, sizeBytes: 6_000_000 }));
  assert((await announce(five)).status < 300);
  for (const [code, attachments] of Object.entries({
    TOO_MANY_VOICE_NOTES: [...five, note()],
    VOICE_NOTE_TOO_LONG: [note({ durationSec: 305.1 })],
    FILE_TOO_LARGE: [note({ sizeBytes: 6_000_001 })],
  })) {
    const { status, body } = await announce(attachments);
    assert.deepEqual([status, body.error.code], [422, code]);
  }
});

test("the stored type is that of the bytes, also for a recording that was cut off", async () => {
  const raw = adtsRecording(10).subarray(0, -40);
  assert.equal((await upload(raw)).body.mimeType, "audio/aac");
  assert.equal((await upload((await toM4a([raw])).bytes)).body.mimeType, "audio/mp4");
});

test("what is not audio is refused", async () => {
  for (const [name, bytes] of Object.entries({
    text: Buffer.from("<html>Hello</html>"),
    photo: sampleFile("photo").bytes,
    "MP4 film": await film(new Mp4OutputFormat()),
    "WebM film": await film(new WebMOutputFormat()),
    "bare header": Buffer.concat([Buffer.from("\0\0\0\x10ftypM4A \0\0\0\0"), randomBytes(900)]),
  })) {
    const { status, body } = await upload(bytes);
    assert.deepEqual([status, body.error.code], [415, "WRONG_FILE_TYPE"], name);
  }
});
