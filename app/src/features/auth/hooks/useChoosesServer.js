import useRuntime from "../../../hooks/useRuntime";

/** A phone is told where its server is. A browser talks only to the one that served the app. */
const useChoosesServer = () => !useRuntime().services.server.usesCookie;

export default useChoosesServer;
