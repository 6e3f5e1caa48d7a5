import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner";
import useConnection from "../hooks/useConnection";

const ConnectionBanner = ({ onPress }) => {
  const { t } = useTranslation();
  const { connection } = useConnection();
  if (connection === "online") return null;
  return (
    <Banner
      tone="waiting"
      icon="cloud-offline-outline"
      text={t(`transfer.banner.${connection}`)}
      onPress={onPress}
    />
  );
};

export default ConnectionBanner;
