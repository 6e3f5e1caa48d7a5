// Each segment gets a recorder of its own, which is never paused: when the app returns to the front,
// expo-audio restarts every paused or prepared one.
import { partPath, VOICE_FORMAT } from "@oranota/client";
import { Refusal } from "@oranota/domain";
import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import holdAudioSession from "./audioSession";
import { folderOf } from "./files";

// Room to turn the longest take into a note.
const RESERVE_BYTES = 5_000_000;
const SPACE_CHECK_MS = 2000;
const HEADER_BYTES = 100;

const optionsFor = (extension, androidFormat) => ({
  ...VOICE_FORMAT,
  extension,
  sampleRate: 44_100,
  isMeteringEnabled: true,
  directory: "document",
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  android: { outputFormat: androidFormat, audioEncoder: "aac" },
});

// ADTS can be played up to wherever it was cut off. MP4 cannot, and is only for a phone that refuses ADTS.
const ADTS = optionsFor(".aac", "aac_adts");
const MP4 = optionsFor(".m4a", "mpeg4");

// expo-audio chooses where it records, and that is one folder for all accounts.
const recorderFolder = () =>
  new Directory(Paths.document, Platform.OS === "ios" ? "ExpoAudio" : "Audio");

const hasRoom = () => Paths.availableDiskSpace >= RESERVE_BYTES;

/** A recorder that was prepared and never started leaves a file that no take names. */
function removeEmptyFiles() {
  const folder = recorderFolder();
  for (const file of folder.exists ? folder.list() : []) {
    if (file.size < HEADER_BYTES) file.delete();
  }
}

async function preparedRecorder(options) {
  const recorder = new AudioModule.AudioRecorder({ ...options, ...options[Platform.OS] });
  try {
    await recorder.prepareToRecordAsync(options);
    return recorder;
  } catch (error) {
    recorder.release();
    throw error;
  }
}

/** Android 9 and older can hang when a recorder that the system has paused is stopped. */
async function unpauseOnOldAndroid(recorder) {
  if (Platform.OS === "android" && Platform.Version < 29 && !recorder.isRecording)
    recorder.record();
}

function createInput() {
  let session = null;
  let recorder = null;
  let uri = null;
  let isRunning = false;
  let spaceCheck = { at: 0, isStorageFull: false };

  return {
    async prepare() {
      if (!hasRoom()) throw new Refusal("STORAGE_FAILED");
      session = holdAudioSession({ isRecorder: true });
      await session.ready;
      recorder = await preparedRecorder(ADTS).catch(() => preparedRecorder(MP4));
      // After an error, Android's recorder goes on saying that it records.
      recorder.addListener("recordingStatusUpdate", ({ isFinished }) => {
        if (isFinished) isRunning = false;
      });
      uri = recorder.uri;
      return new File(uri).name;
    },

    record(secondsLeft) {
      recorder.record({ forDuration: secondsLeft });
      // iOS reports no failure of `record`, and only this property is the system's own word.
      if (!recorder.isRecording || recorder.uri !== uri) throw new Refusal("MICROPHONE_BUSY");
      isRunning = true;
    },

    poll() {
      const { durationMillis, metering } = recorder.getStatus();
      if (durationMillis - spaceCheck.at >= SPACE_CHECK_MS)
        spaceCheck = { at: durationMillis, isStorageFull: !hasRoom() };
      return {
        isRecording: isRunning && recorder.isRecording,
        seconds: durationMillis / 1000,
        decibels: metering,
        isStorageFull: spaceCheck.isStorageFull,
      };
    },

    async stop() {
      if (!session) return;
      if (isRunning) await Promise.allSettled([unpauseOnOldAndroid(recorder)]);
      await Promise.allSettled([recorder?.stop()]);
      // When its media services are reset, iOS moves the recorder to a new file and may start it there.
      const unasked = recorder && recorder.uri !== uri ? new File(recorder.uri) : null;
      recorder?.release();
      await session.release();
      if (unasked?.exists) unasked.delete();
      removeEmptyFiles();
    },
  };
}

export default {
  async open() {
    const isAllowed =
      (await getRecordingPermissionsAsync()).granted ||
      (await requestRecordingPermissionsAsync()).granted;
    if (!isAllowed) throw new Refusal("MICROPHONE_DENIED");
    return createInput();
  },

  async collect(workspace, name) {
    const file = new File(recorderFolder(), name);
    if (!file.exists) return;
    const folder = folderOf(workspace);
    folder.create({ intermediates: true, idempotent: true });
    await file.move(new File(folder, partPath(name, 0)), { overwrite: true });
  },

  loadConverter: async () => require("@oranota/client/voice/m4a.js"),
};
