import useOfficeChange from "../../../hooks/useOfficeChange";
import { inviteUser } from "../api/usersApi";

const useInviteUser = () => useOfficeChange(inviteUser, { meta: { showsOwnError: true } });

export default useInviteUser;
