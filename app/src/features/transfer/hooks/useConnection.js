import { useSelector } from "react-redux";

/** `{ connection, isBusy, lastSyncAt, problem }` of the sync engine. */
const useConnection = () => useSelector((state) => state.connection);

export default useConnection;
