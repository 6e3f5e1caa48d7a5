import errorText from "../../../components/errorText";
import Loaded from "../../../components/Loaded";
import NothingHere from "../../../components/NothingHere";
import useInvitation from "../hooks/useInvitation";
import SetPassword from "./SetPassword";

/** Takes up a `link`, `{ server, code }`. If it is dead, that is said above `waysOn`. */
const AcceptInvitation = ({ link, waysOn }) => {
  const query = useInvitation(link);
  return query.error?.code === "LINK_INVALID" ? (
    <NothingHere icon="unlink-outline" text={errorText(query.error)}>
      {waysOn}
    </NothingHere>
  ) : (
    <Loaded query={query}>
      {(invitation) => <SetPassword key={link.code} code={link.code} invitation={invitation} />}
    </Loaded>
  );
};

export default AcceptInvitation;
