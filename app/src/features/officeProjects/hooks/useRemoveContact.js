import useOfficeChange from "../../../hooks/useOfficeChange";
import { removeContact } from "../api/projectsApi";

const useRemoveContact = () => useOfficeChange(removeContact);

export default useRemoveContact;
