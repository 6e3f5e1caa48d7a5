import { useSelector } from "react-redux";

/** `{ phase, take, outcome, errorCode }` */
const useRecording = () => useSelector((state) => state.recording);

export default useRecording;
