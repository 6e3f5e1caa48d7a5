import { blankEntry, blankMaterial, LIMITS, overlappingEntryIds } from "@oranota/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../../components/Card";
import useDraftValue from "../hooks/useDraftValue";
import EntryRow from "./EntryRow";
import FreeTextField from "./FreeTextField";
import MaterialRow from "./MaterialRow";
import RowsCard from "./RowsCard";

const Entries = ({ draft }) => {
  const { t } = useTranslation();
  const overlapping = useDraftValue(draft, ({ report }) => overlappingEntryIds(report.entries));
  return (
    <RowsCard
      draft={draft}
      list="entries"
      title={t("common.field.workingTime")}
      addLabel={t("reports.addEntry")}
      blankRow={blankEntry}
      component={EntryRow}
      propsOf={(id) => ({ isOverlapping: overlapping.includes(id) })}
    />
  );
};

const Description = ({ draft }) => {
  const { t } = useTranslation();
  const holder = useDraftValue(draft, ({ report }) => ({
    description: report.description,
    typed: { description: report.typed?.description },
  }));
  return (
    <Card title={t("common.field.description")}>
      <FreeTextField
        aria-label={t("common.field.description")}
        placeholder={t("reports.describe")}
        holder={holder}
        name="description"
        max={LIMITS.description}
        multiline
        onChange={draft.change}
      />
    </Card>
  );
};

/** What is typed into a draft: times, materials and text. */
const DraftForm = ({ draft }) => {
  const { t } = useTranslation();
  const type = useDraftValue(draft, ({ report }) => report.type);
  return (
    <>
      <Entries draft={draft} />
      {type === "assembly" && (
        <RowsCard
          draft={draft}
          list="materials"
          title={t("common.field.materials")}
          addLabel={t("reports.addMaterial")}
          blankRow={blankMaterial}
          component={MaterialRow}
        />
      )}
      <Description draft={draft} />
    </>
  );
};

export default memo(DraftForm);
