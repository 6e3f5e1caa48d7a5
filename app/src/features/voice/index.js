export { default as VoiceNotes } from "./components/VoiceNotes";
export { default as VoiceRecorder } from "./components/VoiceRecorder";
