import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { colors } from "../assets/theme";
import { DemoBanner } from "../features/demo";
import { PhotoRecovery } from "../features/photos";
import { UpdateBanner } from "../features/start";
import { ConnectionBanner, Notices } from "../features/transfer";
import useAccount from "../hooks/useAccount";
import useIsWide from "../hooks/useIsWide";
import { STACK } from "./routes";
import SideBar from "./SideBar";

/** What stays in place around every screen: safe areas, banners and the side bar. */
const AppFrame = ({ state, navigation, children }) => {
  const { phase, isDemo } = useAccount();
  const isWide = useIsWide();
  const { name } = state.routes[state.index];
  const hasChrome = phase === "open" && !STACK.find((route) => route.name === name)?.isFullScreen;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.frame}>
        {hasChrome && isWide && <SideBar home={state.routes[0]} navigation={navigation} />}
        <View role="main" style={styles.fill}>
          {isDemo && <DemoBanner />}
          {hasChrome && !isDemo && (
            <ConnectionBanner onPress={() => navigation.navigate("Transfer")} />
          )}
          {["Home", "Welcome"].includes(name) && <UpdateBanner />}
          {hasChrome && <Notices onOpenReport={(id) => navigation.navigate("Report", { id })} />}
          {phase === "open" && <PhotoRecovery />}
          {children}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

export default AppFrame;

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row", backgroundColor: colors.card },
  fill: { flex: 1 },
});
