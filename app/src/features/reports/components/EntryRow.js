import {
  endsBeforeStart,
  entryMinutes,
  entryProblems,
  isBlankRow,
  LIMITS,
  typeInto,
} from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../../components/Button";
import Field from "../../../components/Field";
import Note from "../../../components/Note";
import Row from "../../../components/Row";
import useConfirm from "../../../hooks/useConfirm";
import useFormats from "../../../hooks/useFormats";
import useTypedFields from "../hooks/useTypedFields";
import FreeTextField from "./FreeTextField";
import RowFrame from "./RowFrame";
import RowProblems from "./RowProblems";
import TimeField from "./TimeField";

const USUAL_TIMES = { start: "07:00", end: "16:00" };

const EntryRow = ({ draft, row: entry, number, isNew, isOverlapping, onChange }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const confirm = useConfirm();
  const crossMidnight = () => onChange((current) => ({ ...current, crossesMidnight: true }));

  async function askAboutMidnight({ start, end, crossesMidnight }) {
    if (crossesMidnight || !endsBeforeStart({ start, end })) return;
    const endsNextDay = await confirm({
      title: t("reports.midnight.title"),
      message: t("reports.midnight.message", { start, end }),
      confirmLabel: t("reports.midnight.yes"),
      cancelLabel: t("reports.midnight.no"),
    });
    if (endsNextDay) crossMidnight();
  }

  const { field, problems, settled } = useTypedFields({
    draft,
    row: entry,
    problemsOf: entryProblems,
    // On the way from 22:00 to 23:00 lies "2", which must not take back the answer about midnight.
    onType: (entryOf, { crossesMidnight }) =>
      onChange((current) => ({ ...entryOf(current), crossesMidnight })),
    // After a new start the end is usually changed next, so there the question only stands in the row.
    onTyped: (name) => name === "end" && askAboutMidnight(entry),
  });

  const timeField = (name) => (
    <TimeField
      {...field(name)}
      placeholder="--:--"
      autoFocus={isNew && name === "start"}
      time={entry[name] ?? USUAL_TIMES[name]}
      onPick={(time) => {
        onChange((current) => typeInto(current, name, time));
        if (name === "end") askAboutMidnight({ ...entry, end: time });
      }}
    />
  );
  const minutes = entryMinutes(entry);

  return (
    <RowFrame
      draft={draft}
      list="entries"
      id={entry.id}
      name={t("reports.entry", { number })}
      isBlank={isBlankRow(entry)}
      figure={minutes > 0 && formats.duration(minutes)}
    >
      <Row style={styles.times}>
        {timeField("start")}
        {timeField("end")}
        <Field {...field("breakMinutes")} style={styles.pause} />
      </Row>
      <RowProblems problems={problems} />
      {problems.some(({ code }) => code === "END_BEFORE_START") && (
        <Button icon="moon-outline" label={t("reports.midnight.yes")} onPress={crossMidnight} />
      )}
      {settled.crossesMidnight && <Note text={formats.timeSpan(entry)} />}
      <Note text={formats.clockChange(entry)} />
      <FreeTextField
        label={t("common.field.activity")}
        holder={entry}
        name="activity"
        max={LIMITS.activity}
        wraps
        onChange={onChange}
      />
      {isOverlapping && <Note tone="waiting" text={t("reports.overlap")} />}
    </RowFrame>
  );
};

export default EntryRow;

const styles = StyleSheet.create({
  times: { alignItems: "flex-end" },
  pause: { flexGrow: 1, flexBasis: 104, minWidth: 0 },
});
