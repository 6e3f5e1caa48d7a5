import { useTranslation } from "react-i18next";
import { colors } from "../../../assets/theme";
import IconButton from "../../../components/IconButton";
import useConfirm from "../../../hooks/useConfirm";
import useDeleteReport from "../hooks/useDeleteReport";

const DeleteReportButton = ({ id, onDeleted }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const remove = useDeleteReport(onDeleted);

  async function ask() {
    const isWanted = await confirm({
      title: t("reports.remove.title"),
      message: t("reports.remove.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isWanted) remove.mutate(id);
  }

  return (
    <IconButton
      icon="trash-outline"
      color={colors.muted}
      label={t("reports.remove.button")}
      onPress={ask}
    />
  );
};

export default DeleteReportButton;
