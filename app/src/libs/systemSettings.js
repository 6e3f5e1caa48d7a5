import { openSettings } from "expo-linking";

export default { open: () => openSettings() };
