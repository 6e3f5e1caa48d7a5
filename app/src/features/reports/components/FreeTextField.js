import { writeInto } from "@oranota/domain";
import Field from "../../../components/Field";

/** The text `name` of a report or a row. `onChange` gets a function that changes that `holder`. */
const FreeTextField = ({ holder, name, max, onChange, problem, ...props }) => {
  const overlong = holder.typed?.[name];
  return (
    <Field
      value={overlong ?? holder[name]}
      onChangeText={(text) => onChange((current) => writeInto(current, name, text, max))}
      problem={overlong ? { code: "TOO_LONG", max } : problem}
      {...props}
    />
  );
};

export default FreeTextField;
