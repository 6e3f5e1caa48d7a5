import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import useAccount from "../hooks/useAccount";
import useIsWide from "../hooks/useIsWide";
import { TABS } from "./routes";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

const HomeTabs = () => {
  const account = useAccount();
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    >
      {TABS.filter(({ isFor }) => isFor(account)).map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
};

export default HomeTabs;
