import launch from "@oranota/app/src/launch";
import deviceServices from "@oranota/app/src/libs";
import Constants from "expo-constants";

// A browser knows its address. A phone finds the server where it found Expo.
const address = deviceServices.server.address || `http://${Constants.expoConfig.hostUri}`;

launch({ ...deviceServices, server: { ...deviceServices.server, address } });
