import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import useConfirm from "../../../hooks/useConfirm";
import useWayOut from "../hooks/useWayOut";

/** The two ways out of a conflict. `onSettled` gets the id of the new draft, if one was made. */
const ConflictChoice = ({ own, rival, onSettled }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const wayOut = useWayOut();

  async function take(way) {
    const label = t(`transfer.way.${way}`);
    // Beside a deleted report, a copy counts no hour twice.
    const isHarmless = way === "keepOwn" && rival.deleted;
    const question = {
      title: label,
      message: t(`transfer.warning.${way}`),
      confirmLabel: label,
      isDestructive: way === "takeServers",
    };
    if (!isHarmless && !(await confirm(question))) return;
    // The choice leaves the screen with the conflict, so it would miss the mutation's own callback.
    wayOut.mutateAsync({ way, reportId: own.id }).then(onSettled, () => {});
  }

  return (
    <>
      <Button
        label={t("transfer.way.takeServers")}
        disabled={wayOut.isPending}
        onPress={() => take("takeServers")}
      />
      <Button
        look="main"
        label={t("transfer.way.keepOwn")}
        isBusy={wayOut.isPending}
        onPress={() => take("keepOwn")}
      />
    </>
  );
};

export default ConflictChoice;
