import { render } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { Portal } from "react-native-paper";
import Overlay from "./Overlay";

test("Back closes the overlay on top, also after the one beneath has changed", () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const closed = [];
  const question = <Overlay onClose={() => closed.push("question")} />;
  const overlays = () => (
    <Portal.Host>
      <Overlay onClose={() => closed.push("sheet")} />
      {question}
    </Portal.Host>
  );
  render(overlays()).rerender(overlays());
  [...listeners].at(-1)();
  expect(closed).toEqual(["question"]);
});
