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
let holder = null;

async function apply() {
  await setAudioModeAsync({ ...MODE, allowsRecording: Boolean(holder?.isRecorder) });
  // This lets other apps' music go on. On Android it would block the next playback.
  if (!holder && Platform.OS === "ios") await setIsAudioActiveAsync(false);
}

/** Takes the session over from whoever has it. Gives `{ ready, release() }`. */
export default function holdAudioSession({ isRecorder }) {
  const own = (holder = { isRecorder });
  return {
    ready: inTurn(apply),
    release() {
      if (holder === own) holder = null;
      return Promise.allSettled([inTurn(apply)]);
    },
  };
}
