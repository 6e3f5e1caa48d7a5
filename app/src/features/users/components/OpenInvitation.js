import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import useCopyLink from "../hooks/useCopyLink";
import useInviteAgain from "../hooks/useInviteAgain";
import Invitation from "./Invitation";

/** What can be done for a user who has not accepted yet. */
const OpenInvitation = ({ user }) => {
  const { t } = useTranslation();
  const { mutate, data, variables, isPending } = useInviteAgain(user.id);
  const copy = useCopyLink();
  return (
    <>
      {data && <Invitation invitation={data} wasToBeMailed={variables.mail} />}
      <Button
        label={t("users.resend")}
        icon="mail-outline"
        isBusy={isPending && variables.mail}
        onPress={() => mutate({ mail: true })}
      />
      <Button
        label={t("users.copyLink")}
        icon="copy-outline"
        isBusy={isPending && !variables.mail}
        onPress={() =>
          data
            ? copy.mutate(data)
            : mutate({ mail: false }, { onSuccess: (invitation) => copy.mutate(invitation) })
        }
      />
    </>
  );
};

export default OpenInvitation;
