import { useTranslation } from "react-i18next";
import Field from "../../../components/Field";
import Note from "../../../components/Note";

/** An invitation's link and, if it `wasToBeMailed`, whether that worked. */
const Invitation = ({ invitation: { user, invitationUrl, mailed }, wasToBeMailed }) => {
  const { t } = useTranslation();
  return (
    <>
      {wasToBeMailed && (
        <Note
          tone={mailed ? "good" : "waiting"}
          text={t(mailed ? "users.mailed" : "users.notMailed", { email: user.email })}
        />
      )}
      <Field
        label={t("users.link")}
        hint={t("users.linkHint")}
        value={invitationUrl}
        readOnly
        selectTextOnFocus
      />
    </>
  );
};

export default Invitation;
