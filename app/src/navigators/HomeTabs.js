import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import useAccount from "../hooks/useAccount";
import useIsWide from "../hooks/useIsWide";
import { TABS } from "./routes";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

// In a browser the other tabs only lie behind the open one, where the keyboard would still reach them.
const Scene = ({ children }) => (
  <View inert={!useIsFocused()} style={StyleSheet.absoluteFill}>
    {children}
  </View>
);

const HomeTabs = () => {
  const account = useAccount();
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    >
      {TABS.filter(({ isFor }) => isFor(account)).map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
};

export default HomeTabs;
