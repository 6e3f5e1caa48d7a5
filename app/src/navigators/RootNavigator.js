import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { colors } from "../assets/theme";
import useAccount from "../hooks/useAccount";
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
  const account = useAccount();
  const isOpen = account.phase === "open";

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
