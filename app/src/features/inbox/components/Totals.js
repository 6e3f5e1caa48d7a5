import { useTranslation } from "react-i18next";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";

/** Keeps its line while the `totals` are on their way, so that nothing beneath it jumps. */
const Totals = ({ totals }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Text kind="heading" role="status">
      {totals
        ? t("inbox.totals", {
            count: totals.count,
            number: formats.number(totals.count),
            duration: formats.duration(totals.totalMinutes),
          })
        : "…"}
    </Text>
  );
};

export default Totals;
