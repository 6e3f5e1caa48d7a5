import { useSelector } from "react-redux";

/** The code of the error that keeps a take from becoming a note, if any. */
const useTakeFailure = ({ id }) => useSelector((state) => state.takeFailures[id]);

export default useTakeFailure;
