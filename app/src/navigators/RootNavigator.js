import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { colors } from "../assets/theme";
import Button from "../components/Button";
import NothingHere from "../components/NothingHere";
import useAccount from "../hooks/useAccount";
import useRuntime from "../hooks/useRuntime";
import AppFrame from "./AppFrame";
import HomeTabs from "./HomeTabs";
import links from "./links";
import { STACK } from "./routes";

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page },
};

const RootNavigator = () => {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const account = useAccount();
  const isOpen = account.phase === "open";

  // The first address is read once, and only then is it known which screens there are.
  const [hasStarted, setHasStarted] = useState(false);
  if (!hasStarted && account.phase !== "starting") setHasStarted(true);
  if (!hasStarted) return null;

  if (account.phase === "failed") {
    return (
      <NothingHere icon="alert-circle-outline" text={t("common.cannotOpen")}>
        <Button look="main" label={t("common.retry")} onPress={session.start} />
      </NothingHere>
    );
  }

  const titleOf = (options) => [options?.title, t("common.appName")].filter(Boolean).join(" – ");
  return (
    <NavigationContainer theme={THEME} linking={links} documentTitle={{ formatter: titleOf }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={(props) => <AppFrame {...props} />}
      >
        {isOpen && <Stack.Screen name="Home" component={HomeTabs} />}
        {STACK.filter(({ isFor }) => isFor(account)).map(({ name, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            navigationKey={String(isOpen)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
