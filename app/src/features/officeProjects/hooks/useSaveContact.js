import useOfficeChange from "../../../hooks/useOfficeChange";
import { saveContact } from "../api/projectsApi";

const useSaveContact = (contact) =>
  useOfficeChange((api, fields) => saveContact(api, contact, fields), {
    meta: { showsOwnError: true },
  });

export default useSaveContact;
