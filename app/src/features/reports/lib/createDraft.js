import { createObservable, createQueue } from "@oranota/client";
import { edit } from "@oranota/domain";

const applyAll = (report, changes) =>
  changes.reduce((edited, change) => edit(edited, change(edited)), report);

/**
 * A draft while its form is open. It shows the stored report with the unsaved changes on top. A change
 * is a function from a report to new fields, and is saved by running it on what is stored by then, so it
 * overwrites nothing that arrived meanwhile.
 */
export default function createDraft({ report, write, onRefused }) {
  const state = createObservable({ report, isFailing: false, isChecked: false });
  const inTurn = createQueue();
  let stored = report;
  let unsaved = [];

  const show = (fields) => state.set({ report: applyAll(stored, unsaved), ...fields });

  /** Resolves to whether every change so far has been dealt with. */
  const save = () =>
    inTurn(async () => {
      const batch = unsaved;
      if (batch.length === 0) return true;
      try {
        stored = await write((content) => applyAll(content, batch));
      } catch (error) {
        if (error.code === "STORAGE_FAILED") {
          state.set({ isFailing: true });
          return false;
        }
        // Another device has signed, submitted or deleted the report. No retry can change that.
        onRefused(error);
      }
      unsaved = unsaved.slice(batch.length);
      show({ isFailing: false });
      return true;
    });

  function change(fieldsOf) {
    state.set({ report: applyAll(state.get().report, [fieldsOf]) });
    unsaved = [...unsaved, fieldsOf];
    save();
  }

  const changeList = (list, rowsOf) => change((content) => ({ [list]: rowsOf(content[list]) }));

  return {
    state,
    save,
    change,
    addRow: (list, row) => changeList(list, (rows) => [...rows, row]),
    removeRow: (list, id) => changeList(list, (rows) => rows.filter((row) => row.id !== id)),
    changeRow: (list, id, rowOf) =>
      changeList(list, (rows) => rows.map((row) => (row.id === id ? rowOf(row) : row))),

    /** Takes in a new reading of the stored report. */
    follow(latest) {
      if (latest?.status !== "draft") return;
      stored = latest;
      show();
    },
  };
}
