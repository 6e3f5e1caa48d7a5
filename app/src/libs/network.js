import NetInfo from "@react-native-community/netinfo";
import lifecycle from "./lifecycle";

// Left on, it would call Google once a minute. Real requests decide whether the server is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

// iOS tells of no change while the app is in the background.
lifecycle.subscribe((phase) => phase === "active" && NetInfo.refresh());

export default {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
