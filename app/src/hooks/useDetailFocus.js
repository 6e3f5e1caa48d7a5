import { useEffect, useRef } from "react";
import { Platform } from "react-native";
import catchFocus from "../components/catchFocus";

/**
 * Gives a ref for the pane of the row `id`. In a browser the keyboard goes there, past the rest of the
 * list, and afterwards back to that row, or to the next if it has left the list.
 */
const useDetailFocus = (id) => {
  const pane = useRef(null);
  useEffect(() => {
    if (!id || Platform.OS !== "web") return;
    const row = document.activeElement;
    const next = row.nextElementSibling;
    // Beside the pane the rows are taller.
    row.scrollIntoView({ block: "nearest" });
    pane.current.focus();
    return () => catchFocus(row.isConnected ? row : next);
  }, [id]);
  return pane;
};

export default useDetailFocus;
