// Browsers record Opus, which iPhones do not play, and few of them can encode AAC.
import { registerAacEncoder } from "@mediabunny/aac-encoder";

export { toM4a } from "@oranota/client/voice/m4a.js";

registerAacEncoder();
