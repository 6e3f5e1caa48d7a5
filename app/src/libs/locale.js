import { getLocales } from "expo-localization";

export default { languages: () => getLocales().map(({ languageCode }) => languageCode) };
