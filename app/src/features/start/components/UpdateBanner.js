import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner";
import useStart from "../hooks/useStart";

/** Offers a new version. Taking it loads the page again, so it has no place above a form. */
const UpdateBanner = () => {
  const { t } = useTranslation();
  const { hasUpdate, update } = useStart();
  return (
    hasUpdate && <Banner icon="refresh" tone="accent" text={t("browser.update")} onPress={update} />
  );
};

export default UpdateBanner;
