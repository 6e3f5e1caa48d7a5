import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 350;

/** True for as long as a press may be the second of a double tap, and so meant for what was there before. */
const useHasJustAppeared = () => {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isNew;
};

export default useHasJustAppeared;
