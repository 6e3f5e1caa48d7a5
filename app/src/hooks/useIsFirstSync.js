import { useSelector } from "react-redux";

/** While a new device fetches the account's work, an empty list does not mean that there is none. */
const useIsFirstSync = () =>
  useSelector(
    ({ connection: sync }) => sync?.connection === "online" && !sync.lastSyncAt && !sync.problem,
  );

export default useIsFirstSync;
