import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";
import { openApp } from "../../../../test/phone/app";
import { locator } from "../../../../test/phone/doubles/expo-location";
import { createFirm, startRuntime } from "../../../../test/phone/runtime";
import { system } from "../../../../test/phone/system";

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function invite({ admin, project }) {
  const person = { email: `${project.id}@example.org`, displayName: "Piotr Nowak", role: "worker" };
  return (await admin.must("POST", "/users", person)).invitationUrl;
}

test("the server's address is read as typed, and remembered after signing out", async () => {
  const { url, worker } = await createFirm();
  const { session } = await openApp("sign-in", await startRuntime());
  await type("Server address", worker.email);
  await type("E-mail address", worker.email);
  await type("Password", worker.password);
  await press("Sign in");
  await screen.findByText("Enter an address like reports.example.org.");

  await type("Server address", ` ${url.toUpperCase()}/app/reports `);
  await press("Sign in");
  await screen.findAllByRole("tab");
  await session.leave();
  await press("Sign in");
  expect(await screen.findByLabelText("Server address")).toHaveDisplayValue(url);
});

test("a pasted invitation link signs in at its server", async () => {
  const firm = await createFirm();
  const { session } = await openApp("sign-in", await startRuntime());
  await press("I have a link from an e-mail");
  await type("Link", `${await invite(firm)}\n`);
  await press("Continue");
  await type("New password", firm.worker.password);
  await press("Save and sign in");
  await screen.findAllByRole("tab");
  expect(session.state.get()).toMatchObject({
    server: firm.url,
    user: { displayName: "Piotr Nowak" },
  });
});

test("an oranota:// link carries its server, and warns that the demo will end", async () => {
  const firm = await createFirm();
  const { search } = new URL(await invite(firm));
  await openApp(`invite${search}&server=${encodeURIComponent(firm.url)}`);
  expect(await screen.findByText(/the demo ends/)).toBeOnTheScreen();
  expect(screen.getByText(firm.url)).toBeOnTheScreen();
});

test("denied location leads to the settings, and is used once it is allowed there", async () => {
  locator.status = "denied";
  await openApp("projects/new");
  await press("Open settings");
  await waitFor(() => expect(AppState.currentState).toBe("active"));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(locator.requests).toBe(1);

  system.setAppState("background");
  locator.status = "granted";
  system.setAppState("active");
  expect(await screen.findByText("51.31271, 9.47975")).toBeOnTheScreen();
  expect(screen.queryByText("Open settings")).toBeNull();
});
