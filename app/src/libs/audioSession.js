// A phone has one audio session, which the microphone and the speaker share.
import { createQueue } from "@oranota/client";
import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { Platform } from "react-native";

// Each call replaces the whole mode, so all of it is always given.
const MODE = {
  playsInSilentMode: true,
  interruptionMode: "doNotMix",
  shouldPlayInBackground: false,
  allowsBackgroundRecording: false,
  shouldRouteThroughEarpiece: false,
};

const inTurn = createQueue();
const holders = new Set();

async function apply() {
  const allowsRecording = [...holders].some((holder) => holder.isRecorder);
  await setAudioModeAsync({ ...MODE, allowsRecording });
  // This lets other apps' music go on. On Android it would block the next playback.
  if (holders.size === 0 && Platform.OS === "ios") await setIsAudioActiveAsync(false);
}

/** Gives `{ ready, release() }`. */
export default function holdAudioSession({ isRecorder }) {
  const holder = { isRecorder };
  holders.add(holder);
  return {
    ready: inTurn(apply),
    release() {
      holders.delete(holder);
      return Promise.allSettled([inTurn(apply)]);
    },
  };
}
