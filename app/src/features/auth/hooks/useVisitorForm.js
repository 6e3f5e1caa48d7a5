import { serverField } from "@oranota/domain";
import useAccount from "../../../hooks/useAccount";
import useForm from "../../../hooks/useForm";
import useChoosesServer from "./useChoosesServer";

/** A form for somebody who is not signed in. On a phone it has a `server` too, at first the last one. */
const useVisitorForm = (schema, initialValues) => {
  const { server } = useAccount();
  const fullSchema = useChoosesServer() ? schema.extend({ server: serverField }) : schema;
  return useForm(fullSchema, { server, email: "", ...initialValues });
};

export default useVisitorForm;
