import { useSelector } from "react-redux";

/** `{ phase, user, server, language, wasEnded, isDemo, isAdmin }` */
const useAccount = () => useSelector((state) => state.account);

export default useAccount;
