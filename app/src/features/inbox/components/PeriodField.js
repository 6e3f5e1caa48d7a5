import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import PeriodChoice from "../../../components/PeriodChoice";
import { nameOfPeriod } from "../../../components/periods";
import PressField from "../../../components/PressField";
import Sheet from "../../../components/Sheet";
import useFormats from "../../../hooks/useFormats";

const NAMES = ["thisWeek", "lastWeek", "thisMonth", "lastMonth", "anyTime"];

const PeriodField = ({ value, onChange, style }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isOpen, setIsOpen] = useState(false);
  const name = nameOfPeriod(value, NAMES);
  const close = () => setIsOpen(false);
  return (
    <>
      <PressField
        label={t("inbox.period.title")}
        text={name ? t(`inbox.period.${name}`) : formats.period(value)}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <Sheet title={t("inbox.period.title")} onClose={close}>
          <PeriodChoice names={NAMES} value={value} onChange={onChange} onNamed={close} />
          <Button look="main" label={t("common.done")} onPress={close} />
        </Sheet>
      )}
    </>
  );
};

export default PeriodField;
