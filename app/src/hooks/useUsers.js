import useOfficePage from "./useOfficePage";

const useUsers = () => useOfficePage({ url: "/users" });

export default useUsers;
