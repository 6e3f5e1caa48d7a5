import { screen } from "@testing-library/react-native";
import { openApp } from "../../test/phone/app";
import { createFirm, startRuntime } from "../../test/phone/runtime";

test("the demo opens", async () => {
  await openApp("reports");
  expect(screen.getAllByRole("tab")).toHaveLength(3);
});

test("a link opens its screen for a signed-in worker", async () => {
  await openApp("transfer", await startRuntime({ as: await createFirm() }));
  expect(await screen.findByRole("button", { name: "Sync now" })).toBeOnTheScreen();
});
