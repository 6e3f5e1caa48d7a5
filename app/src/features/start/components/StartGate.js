import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { colors } from "../../../assets/theme";
import Button from "../../../components/Button";
import NothingHere from "../../../components/NothingHere";
import useAccount from "../../../hooks/useAccount";
import useRuntime from "../../../hooks/useRuntime";
import useStart, { StartContext } from "../hooks/useStart";
import createStart from "../lib/createStart";

const Obstacle = (props) => (
  <SafeAreaView role="main" style={styles.page}>
    <NothingHere {...props} />
  </SafeAreaView>
);

const Fault = ({ text, onRetry }) => {
  const { t } = useTranslation();
  return (
    <Obstacle icon="alert-circle-outline" text={text}>
      <Button look="main" label={t("common.retry")} onPress={onRetry} />
    </Obstacle>
  );
};

const Gate = ({ children }) => {
  const { t } = useTranslation();
  const { shell } = useRuntime().services;
  const { phase } = useAccount();
  const { turn, takeOver, retry } = useStart();

  // The first address is read once, and only then is it known which screens there are.
  const [hasStarted, setHasStarted] = useState(false);
  if (!hasStarted && phase !== "starting") setHasStarted(true);

  const isLoading = !turn || (turn === "own" && !hasStarted);
  useEffect(() => void shell.setSplash(isLoading), [shell, isLoading]);
  if (isLoading) return null;

  if (turn === "insecure" || turn === "blocked")
    return <Obstacle icon="lock-open-outline" text={t(`browser.${turn}`)} />;

  if (turn !== "own") {
    const isBusy = turn === "takingOver";
    return (
      <Obstacle icon="browsers-outline" text={t(`browser.${turn}`)}>
        <Button look="main" label={t("browser.useHere")} isBusy={isBusy} onPress={takeOver} />
      </Obstacle>
    );
  }

  if (phase === "failed") return <Fault text={t("common.cannotOpen")} onRetry={retry} />;

  // Sending and recording live outside the screens, and go on while this shows.
  const showFault = ({ resetErrorBoundary }) => (
    <Fault text={t("errors.UNEXPECTED")} onRetry={resetErrorBoundary} />
  );
  return <ErrorBoundary fallbackRender={showFault}>{children}</ErrorBoundary>;
};

/** Starts the session, and shows the splash screen or what is in the way until the app can show. */
const StartGate = ({ children }) => {
  const runtime = useRuntime();
  const [start] = useState(() => createStart(runtime));
  useEffect(() => void start.begin(), [start]);
  return (
    <StartContext value={start}>
      <Gate>{children}</Gate>
    </StartContext>
  );
};

export default StartGate;

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
