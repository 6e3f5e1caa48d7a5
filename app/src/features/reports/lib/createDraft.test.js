import { blankReport, Refusal } from "@oranota/domain";
import { later } from "../../../../../test/phone/system";
import createDraft from "./createDraft";

function openDraft() {
  const store = { content: blankReport({ date: "2027-03-04" }), writes: 0, isFull: false };
  const onRefused = jest.fn();
  async function write(rule) {
    await later();
    if (store.isFull) throw new Refusal("STORAGE_FAILED");
    store.content = rule(store.content);
    store.writes += 1;
    return store.content;
  }
  const draft = createDraft({ report: store.content, write, onRefused });
  return {
    ...{ store, draft, onRefused },
    type: (description) => draft.change(() => ({ description })),
    shown: () => draft.state.get().report,
  };
}

test("keystrokes show at once, outlast an older reading, and share a write", async () => {
  const { store, draft, type, shown } = openDraft();
  ["P", "Pu", "Pum", "Pump"].forEach(type);
  draft.follow(store.content);
  expect(shown().description).toBe("Pump");
  await draft.save();
  expect(store).toMatchObject({ content: { description: "Pump" }, writes: 1 });
});

test("a save keeps what was stored meanwhile", async () => {
  const { store, draft, type, shown } = openDraft();
  const news = { type: "assembly", attachments: [{ kind: "photo" }] };
  type("Pump");
  store.content = { ...store.content, ...news };
  await draft.save();
  expect(store.content).toMatchObject({ description: "Pump", ...news });
  expect(shown()).toEqual(store.content);
});

test("after a failed save each change is saved later, and only once", async () => {
  const { store, draft, shown } = openDraft();
  store.isFull = true;
  draft.addRow("materials", { id: "pipe" });
  expect(await draft.save()).toBe(false);
  expect([draft.state.get().isFailing, shown().materials.length]).toEqual([true, 1]);

  store.isFull = false;
  expect(await draft.save()).toBe(true);
  expect([draft.state.get().isFailing, store.content.materials.length]).toEqual([false, 1]);
});

test("a change to what another device has signed is refused aloud", async () => {
  const { store, draft, type, onRefused } = openDraft();
  type("Pump");
  store.content = { ...store.content, status: "signed" };
  await draft.save();
  expect(onRefused.mock.calls).toMatchObject([[{ code: "REPORT_SIGNED" }]]);
  expect(store.writes).toBe(0);
});
