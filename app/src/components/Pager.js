import { useTranslation } from "react-i18next";
import Button from "./Button";
import Row from "./Row";
import Text from "./Text";

/** The buttons for `usePaging`. A list of one page has none. */
const Pager = ({ paging, nextCursor }) => {
  const { t } = useTranslation();
  if (!paging.cursor && !nextCursor) return null;
  return (
    <Row isSpread>
      <Button label={t("inbox.page.previous")} disabled={!paging.cursor} onPress={paging.back} />
      <Text kind="detail">{t("inbox.page.number", { number: paging.number })}</Text>
      <Button
        label={t("inbox.page.next")}
        disabled={!nextCursor}
        onPress={() => paging.forward(nextCursor)}
      />
    </Row>
  );
};

export default Pager;
