import { isHandedIn, typedMailSchema } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Loaded from "../../components/Loaded";
import Screen from "../../components/Screen";
import { showResult } from "../../components/toast";
import { MailFields, retryOf, useSendMail } from "../../features/mail";
import { useProject } from "../../features/projects";
import useForm from "../../hooks/useForm";
import useLeaveGuard from "../../hooks/useLeaveGuard";
import useReport from "../../hooks/useReport";

const BLANK = { recipients: "", message: "" };

const SendMailScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { id, retry } = route.params;
  const query = useReport(id);
  const report = query.data;
  const contacts = useProject(report?.projectId).data?.contacts;
  const form = useForm(typedMailSchema, retryOf(report?.emails ?? [], retry) ?? BLANK);
  const { release } = useLeaveGuard(form.isDirty);
  const sendMail = useSendMail(report);

  function finish() {
    showResult(t("mail.queued"));
    release();
    navigation.popTo("Report", { id }, { merge: true });
  }

  function send() {
    const mail = form.check();
    if (mail) sendMail.mutate(mail, { onSuccess: finish });
  }

  const footer = report && (
    <Button
      look="main"
      icon="send"
      label={t(isHandedIn(report) ? "mail.send" : "mail.submitAndSend")}
      isBusy={sendMail.isPending || sendMail.isSuccess}
      onPress={send}
    />
  );
  return (
    <Screen title={t("mail.sendByMail")} subtitle={report?.projectName} footer={footer}>
      <Loaded query={query}>{() => <MailFields {...{ form, report, contacts }} />}</Loaded>
    </Screen>
  );
};

export default SendMailScreen;
