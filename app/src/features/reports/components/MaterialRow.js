import { isBlankRow, LIMITS, materialProblems } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../../assets/theme";
import Field from "../../../components/Field";
import useFormats from "../../../hooks/useFormats";
import useTypedFields from "../hooks/useTypedFields";
import FreeTextField from "./FreeTextField";
import RowFrame from "./RowFrame";
import RowProblems from "./RowProblems";

const MaterialRow = ({ draft, row: line, number, isNew, onChange }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { field, problems } = useTypedFields({
    draft,
    row: line,
    problemsOf: materialProblems,
    onType: onChange,
  });
  const problemsOf = (name) => problems.filter((problem) => problem.field === name);

  return (
    <RowFrame
      draft={draft}
      list="materials"
      id={line.id}
      name={t("reports.material", { number })}
      isBlank={isBlankRow(line)}
    >
      <FreeTextField
        label={t("reports.materialDescription")}
        holder={line}
        name="description"
        max={LIMITS.materialDescription}
        wraps
        problem={problemsOf("description")[0]}
        autoFocus={isNew}
        onChange={onChange}
      />
      <View style={styles.amount}>
        <Field {...field("quantity", formats.quantity)} style={styles.half} />
        <FreeTextField
          label={t("common.field.unit")}
          holder={line}
          name="unit"
          max={LIMITS.unit}
          placeholder={t("reports.unitExamples")}
          autoCapitalize="none"
          autoCorrect={false}
          onChange={onChange}
          style={styles.half}
        />
      </View>
      <RowProblems problems={problemsOf("quantity")} />
    </RowFrame>
  );
};

export default MaterialRow;

const styles = StyleSheet.create({
  amount: { flexDirection: "row", gap: space.sm },
  half: { flex: 1 },
});
