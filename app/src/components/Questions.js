import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { ConfirmContext } from "../hooks/useConfirm";
import useHasJustAppeared from "../hooks/useHasJustAppeared";
import Button from "./Button";
import Dialog from "./Dialog";
import Text from "./Text";

/** Keeps a double tap from answering a question that nobody has read. */
const Shield = () =>
  useHasJustAppeared() && <View collapsable={false} style={StyleSheet.absoluteFill} />;

const Question = ({ title, message, confirmLabel, cancelLabel, isDestructive, onAnswer }) => {
  const { t } = useTranslation();
  return (
    <Dialog label={title} onClose={() => onAnswer(false)}>
      <Text kind="title" role="heading" aria-level={2}>
        {title}
      </Text>
      {message ? <Text>{message}</Text> : null}
      <Button
        look={isDestructive ? "danger" : "main"}
        label={confirmLabel ?? t("common.ok")}
        onPress={() => onAnswer(true)}
      />
      {cancelLabel !== null && (
        <Button
          look="plain"
          label={cancelLabel ?? t("common.cancel")}
          onPress={() => onAnswer(false)}
        />
      )}
      <Shield />
    </Dialog>
  );
};

/** Shows what `useConfirm` asks. A new question takes the place of an open one, which counts as "no". */
const Questions = ({ children }) => {
  const [open, setOpen] = useState(null);
  const confirm = useCallback(
    (question) =>
      new Promise((resolve) =>
        setOpen((replaced) => {
          replaced?.resolve(false);
          return { question, resolve };
        }),
      ),
    [],
  );

  function answer(isYes) {
    setOpen(null);
    open.resolve(isYes);
  }

  return (
    <ConfirmContext value={confirm}>
      <Portal.Host>
        {children}
        {open && <Question {...open.question} onAnswer={answer} />}
      </Portal.Host>
    </ConfirmContext>
  );
};

export default Questions;
