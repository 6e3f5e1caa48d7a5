import { checkForm } from "@oranota/domain";
import { useState } from "react";

/** A form that is checked by the same schema as its request. Spread `field(name)` onto a Field. */
const useForm = (schema, initialValues) => {
  const [changes, setChanges] = useState({});
  const [problems, setProblems] = useState({});
  const values = { ...initialValues, ...changes };

  const setProblem = (name, problem) => setProblems((others) => ({ ...others, [name]: problem }));
  const set = (name, value) => {
    setChanges((others) => ({ ...others, [name]: value }));
    setProblem(name, undefined);
  };

  return {
    values,
    set,
    setProblem,
    isDirty: Object.keys(changes).some((name) => changes[name] !== initialValues[name]),
    field: (name) => ({
      value: values[name] ?? "",
      onChangeText: (text) => set(name, text),
      problem: problems[name],
    }),
    /** Gives the cleaned values, or shows the problems and gives undefined. */
    check() {
      const { value, problems: found = {} } = checkForm(schema, values);
      setProblems(found);
      return value;
    },
  };
};

export default useForm;
