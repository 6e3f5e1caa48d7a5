import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../../components/Button";
import Note from "../../../components/Note";
import Row from "../../../components/Row";
import useDismissNotice from "../hooks/useDismissNotice";
import useNotices from "../hooks/useNotices";

/** The oldest notice that the user has not read yet. */
const Notices = ({ onOpenReport }) => {
  const { t } = useTranslation();
  const notice = useNotices().data?.[0];
  const dismiss = useDismissNotice();
  if (!notice) return null;

  function open() {
    dismiss.mutate(notice.id);
    onOpenReport(notice.reportId);
  }

  return (
    <Note tone="accent" text={t(notice.textKey)} style={styles.bar}>
      <Row style={styles.buttons}>
        {notice.reportId ? (
          <Button look="plain" label={t("transfer.openReport")} onPress={open} />
        ) : null}
        <Button look="plain" label={t("common.ok")} onPress={() => dismiss.mutate(notice.id)} />
      </Row>
    </Note>
  );
};

export default Notices;

const styles = StyleSheet.create({
  bar: { borderRadius: 0, paddingBottom: 0 },
  buttons: { justifyContent: "flex-end" },
});
