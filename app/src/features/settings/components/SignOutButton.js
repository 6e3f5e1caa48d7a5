import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import { showError } from "../../../components/toast";
import useConfirm from "../../../hooks/useConfirm";
import useLeaveWorkspace from "../../../hooks/useLeaveWorkspace";
import useWorkspace from "../../../hooks/useWorkspace";

const SignOutButton = () => {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const confirm = useConfirm();
  const leave = useLeaveWorkspace();

  async function askAndSignOut() {
    const { reports, projects } = await outbox.countOnlyHere();
    const work = [
      reports && t("settings.reportCount", { count: reports }),
      projects && t("settings.projectCount", { count: projects }),
    ]
      .filter(Boolean)
      .join(", ");
    const isSure = await confirm({
      title: t("settings.signOutTitle"),
      message: t(work ? "settings.unsentWarning" : "settings.nothingUnsent", { work }),
      confirmLabel: t("settings.signOut"),
      isDestructive: true,
    });
    if (isSure) leave.mutate();
  }

  return (
    <Button
      look="danger"
      icon="log-out-outline"
      label={t("settings.signOut")}
      onPress={() => askAndSignOut().catch(showError)}
    />
  );
};

export default SignOutButton;
