import { deleteDatabaseAsync } from "expo-sqlite";
import openDatabase from "./openDatabase";

export default {
  open(name) {
    // Otherwise the browser may clear the reports when its disk runs low. It may ask the user first, or
    // say no, so nothing waits for its answer.
    Promise.allSettled([navigator.storage.persist()]);
    return openDatabase(name);
  },

  // A journal left behind would take one of the six places for good.
  async remove(name) {
    for (const ending of ["db-journal", "db"]) await deleteDatabaseAsync(`${name}.${ending}`);
  },
};
