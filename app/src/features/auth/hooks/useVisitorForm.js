import { serverField } from "@oranota/domain";
import useAccount from "../../../hooks/useAccount";
import useForm from "../../../hooks/useForm";
import useChoosesServer from "./useChoosesServer";

/** A form for somebody who is not signed in. On a phone it has a `server` too, at first the last one. */
const useVisitorForm = (schema, initialValues) => {
  const { server } = useAccount();
  const choosesServer = useChoosesServer();
  return useForm(choosesServer ? schema.extend({ server: serverField }) : schema, {
    email: "",
    ...(choosesServer && { server }),
    ...initialValues,
  });
};

export default useVisitorForm;
