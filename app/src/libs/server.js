import Constants from "expo-constants";

export default { address: Constants.expoConfig?.extra?.serverAddress ?? "", usesCookie: false };
