import { useEffect } from "react";
import useRuntime from "../../../hooks/useRuntime";
import useWorkspace from "../../../hooks/useWorkspace";

const ASK_AFTER_MS = [1000, 3000, 6000, 12_000];

/** A mail that the server has taken goes within seconds, well before the next regular pull. */
const useMailNews = (mails) => {
  const { clock } = useRuntime().services;
  const { sync } = useWorkspace();
  const awaitedId = mails.findLast(({ state, item }) => state === "queued" && !item)?.id;
  useEffect(() => {
    if (!awaitedId) return;
    const cancels = ASK_AFTER_MS.map((wait) => clock.after(wait, sync.refresh));
    return () => cancels.forEach((cancel) => cancel());
  }, [awaitedId, clock, sync]);
};

export default useMailNews;
