import { createContext, useContext } from "react";

export const ConfirmContext = createContext(null);

/**
 * Gives `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves to the
 * answer. With `cancelLabel: null` it only informs. React Native's Alert does nothing in a browser.
 */
const useConfirm = () => useContext(ConfirmContext);

export default useConfirm;
