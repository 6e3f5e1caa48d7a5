import useOfficeChange from "../../../hooks/useOfficeChange";
import { removeDocument } from "../api/projectsApi";

const useRemoveDocument = () => useOfficeChange(removeDocument);

export default useRemoveDocument;
