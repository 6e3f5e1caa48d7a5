import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import ButtonRow from "../../../components/ButtonRow";
import useConfirm from "../../../hooks/useConfirm";
import useSubmitReport from "../hooks/useSubmitReport";
import useUnsignReport from "../hooks/useUnsignReport";

/** The foot of a signed report's screen: Edit and Submit. */
const SignedActions = ({ id }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const unsign = useUnsignReport();
  const submit = useSubmitReport();

  async function edit() {
    const isWanted = await confirm({
      title: t("reports.unsign.title"),
      message: t("reports.unsign.message"),
      confirmLabel: t("reports.unsign.yes"),
      isDestructive: true,
    });
    if (isWanted) unsign.mutate(id);
  }

  return (
    <ButtonRow>
      <Button icon="pencil" label={t("common.edit")} onPress={edit} />
      <Button
        look="main"
        icon="paper-plane-outline"
        label={t("reports.submit")}
        isBusy={submit.isPending}
        onPress={() => submit.mutate(id)}
      />
    </ButtonRow>
  );
};

export default SignedActions;
