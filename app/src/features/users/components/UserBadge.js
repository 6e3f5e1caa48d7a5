import { useTranslation } from "react-i18next";
import Badge from "../../../components/Badge";

const UserBadge = ({ user: { active, invited } }) => {
  const { t } = useTranslation();
  if (!active) return <Badge label={t("users.state.deactivated")} />;
  if (invited) return <Badge tone="waiting" label={t("users.state.invited")} />;
  return <Badge tone="good" label={t("users.state.active")} />;
};

export default UserBadge;
