import { File, Paths } from "expo-file-system";
import open from "./openDatabase";

export default {
  open,
  // expo-sqlite's own delete leaves the log files, which a new database of that name would then read.
  async remove(name) {
    for (const ending of ["db-wal", "db-shm", "db"]) {
      const file = new File(Paths.document, "SQLite", `${name}.${ending}`);
      if (file.exists) file.delete();
    }
  },
};
