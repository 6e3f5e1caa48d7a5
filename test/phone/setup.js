import "intl-pluralrules";
import "./system";
import "./XMLHttpRequest";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// A component is compiled when it is first shown.
configure({ asyncUtilTimeout: 30_000 });

// The store and the sync engine update the screens in their own time, which no act() can wrap.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// A query's five minutes in the cache must not keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (action, delay) => setTimeout(action, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (action, delay) => setInterval(action, delay),
  clearInterval: (timer) => clearInterval(timer),
});
