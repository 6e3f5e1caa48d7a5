import useOfficePage from "./useOfficePage";

const useUsers = () => useOfficePage({ url: "/users", expects: "users" });

export default useUsers;
