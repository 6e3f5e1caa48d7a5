import { Refusal } from "@oranota/domain";
import { openURL } from "expo-linking";

export default {
  // Android's canOpenURL says no to every scheme that the manifest does not list, so it is just tried.
  open: (url) =>
    openURL(url).catch((cause) => {
      throw new Refusal("NO_APP", undefined, { cause });
    }),
};
