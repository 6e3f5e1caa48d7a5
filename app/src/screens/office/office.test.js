import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openApp } from "../../../../test/phone/app";
import { fileChooser } from "../../../../test/phone/doubles/expo-document-picker";
import { shareSheet } from "../../../../test/phone/doubles/expo-sharing";
import { createFirm, startRuntime } from "../../../../test/phone/runtime";

const openOffice = async ({ url, admin }, path) =>
  openApp(`office/${path}`, await startRuntime({ as: { url, worker: admin } }));

test("an export goes to the share sheet, in the user's language", async () => {
  const firm = await createFirm();
  await firm.admin.must("PATCH", "/me", { language: "de" });
  await openOffice(firm, "inbox?from=2027-03-31&to=2027-03-01");
  fireEvent.press(await screen.findByText("Exportieren"));
  fireEvent.press(await screen.findByText("Berichte (CSV)"));

  await waitFor(() => expect(shareSheet.shared).toHaveLength(1));
  const [{ name, mimeType, bytes }] = shareSheet.shared;
  expect([name, mimeType]).toEqual(["Berichte 2027-03-01_2027-03-31.csv", "text/csv"]);
  expect(new TextDecoder().decode(bytes)).toContain(";Datum;Monteur;");
});

test("a picked file arrives under its own name, also without a known size and type", async () => {
  const firm = await createFirm();
  await openOffice(firm, `projects/${firm.project.id}`);
  fileChooser.choice = { name: 'Rohr 1" Küche.dwg', content: "drawing" };
  fireEvent.press(await screen.findByText("Add document"));
  fireEvent.press(await screen.findByText("Upload"));
  await screen.findByText('Rohr 1" Küche');

  const { documents } = await firm.worker.must("GET", `/projects/${firm.project.id}`);
  expect(documents[0].fileName).toBe("Rohr 1_ Küche.dwg");
  expect(String(await firm.worker.must("GET", documents[0].fileUrl))).toBe("drawing");
});
