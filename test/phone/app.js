// The real app on its real phone libs. Only the native packages beneath them are doubles.
import { render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import App from "../../app/src/App";
import { startRuntime } from "./runtime";

/**
 * Shows the screen at `path`, such as "reports", with a runtime from `startRuntime`, or else in a new
 * demo. Gives the runtime and its `workspace`.
 */
export async function openApp(path, runtime) {
  runtime ??= await startRuntime({ as: "demo" });
  Linking.getInitialURL.mockResolvedValue(`oranota://app/${path}`);
  render(<App runtime={runtime} />);
  await screen.findAllByRole("heading");
  return runtime;
}
