import { useTranslation } from "react-i18next";
import Button from "./Button";
import errorText from "./errorText";
import LoadingCards from "./LoadingCards";
import NothingHere from "./NothingHere";

/** Shows `children(data)` once a query has an answer; until then its loading, error or not-found state. */
const Loaded = ({ query, children }) => {
  const { t } = useTranslation();
  if (query.data) return children(query.data);
  if (query.isPending) return <LoadingCards />;
  return (
    <NothingHere icon="alert-circle-outline" text={errorText(query.error ?? { code: "NOT_FOUND" })}>
      {query.error && (
        <Button label={t("common.retry")} icon="refresh" onPress={() => query.refetch()} />
      )}
    </NothingHere>
  );
};

export default Loaded;
