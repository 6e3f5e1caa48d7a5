import useOfficeChange from "../../../hooks/useOfficeChange";
import { changeUser } from "../api/usersApi";

const useChangeUser = (id) =>
  useOfficeChange((api, change) => changeUser(api, id, change), { meta: { showsOwnError: true } });

export default useChangeUser;
