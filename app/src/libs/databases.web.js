import { deleteDatabaseAsync } from "expo-sqlite";
import open from "./openDatabase";

export default { open, remove: (name) => deleteDatabaseAsync(`${name}.db`) };
