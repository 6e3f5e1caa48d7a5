import { useTranslation } from "react-i18next";
import Badge from "./Badge";

const TONES = { draft: "neutral", signed: "accent", submitted: "good", reviewed: "good" };

const StatusBadge = ({ status }) => {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.status.${status}`)}
      tone={TONES[status]}
      icon={status === "reviewed" ? "checkmark-done" : null}
    />
  );
};

export default StatusBadge;
