import { isHandedIn } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Note from "../../../components/Note";
import useAccount from "../../../hooks/useAccount";
import useMailNews from "../hooks/useMailNews";
import useResendMail from "../hooks/useResendMail";
import retryOf from "../lib/retryOf";
import Dispatch from "./Dispatch";

/** A report's mails and the way to a new one. `onCompose` gets further params for its screen. */
const ReportMails = ({ report, onCompose }) => {
  const { t } = useTranslation();
  const { isDemo } = useAccount();
  const resend = useResendMail();
  useMailNews(report.emails);
  if (report.status === "draft") return null;

  function retryFor({ id, state, item }) {
    if (state === "failed" && item) return () => resend.mutate(item);
    return retryOf(report.emails, id) && (() => onCompose({ retry: id }));
  }

  return (
    <Card title={t("mail.title")}>
      {report.emails.map((mail) => (
        <Dispatch key={mail.id} mail={mail} onRetry={retryFor(mail)} />
      ))}
      {isDemo ? (
        <Note text={t("mail.notInDemo")} />
      ) : (
        <Button
          icon="mail-outline"
          label={t(isHandedIn(report) ? "mail.sendByMail" : "mail.submitAndSend")}
          onPress={() => onCompose({})}
        />
      )}
    </Card>
  );
};

export default ReportMails;
