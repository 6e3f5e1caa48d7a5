import { useTranslation } from "react-i18next";
import errorText from "../../../components/errorText";
import { FieldMessage } from "../../../components/FieldFrame";

/** The messages of fields that stand side by side, each too narrow for its own. */
const RowProblems = ({ problems }) => {
  const { t } = useTranslation();
  return problems.map((problem) => (
    <FieldMessage
      key={problem.field}
      text={t("reports.problemOf", {
        field: t(`common.field.${problem.field}`),
        problem: errorText(problem),
      })}
    />
  ));
};

export default RowProblems;
