export { createAudioPlayer, loudspeaker } from "../audio/player";
export {
  AudioModule,
  getRecordingPermissionsAsync,
  microphone,
  requestRecordingPermissionsAsync,
} from "../audio/recorder";
export { audioSession, setAudioModeAsync, setIsAudioActiveAsync } from "../audio/session";

export const AudioQuality = { HIGH: 96 };
export const IOSOutputFormat = { MPEG4AAC: "aac " };
