import { useTranslation } from "react-i18next";
import Badge from "../../../components/Badge";
import StatusBadge from "../../../components/StatusBadge";

/** A submitted report is finished for its writer, but for the office it is work to do. */
const ReviewBadge = ({ status }) => {
  const { t } = useTranslation();
  return status === "submitted" ? (
    <Badge tone="accent" label={t("common.status.submitted")} />
  ) : (
    <StatusBadge status={status} />
  );
};

export default ReviewBadge;
