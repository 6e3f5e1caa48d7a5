import { i18n, pickLanguage } from "@oranota/domain";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as ReduxProvider } from "react-redux";
import { paperTheme } from "./assets/theme";
import Icon from "./components/Icon";
import Questions from "./components/Questions";
import Toasts from "./components/Toasts";
import WorkspaceProvider from "./components/WorkspaceProvider";
import { StartGate } from "./features/start";
import { RuntimeContext } from "./hooks/useRuntime";
import RootNavigator from "./navigators/RootNavigator";
import createMirrorStore from "./redux/store";

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

function followLanguage({ session, services }) {
  function apply({ language, user }) {
    const wanted = pickLanguage(language, ...services.locale.languages(), user?.orgLanguage);
    if (wanted !== i18n.language) i18n.changeLanguage(wanted);
    services.shell.setLanguage(wanted);
  }
  apply(session.state.get());
  return session.state.subscribe(apply);
}

const App = ({ runtime }) => {
  const [store] = useState(() => createMirrorStore(runtime));
  useEffect(() => followLanguage(runtime), [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <ReduxProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                <StartGate>
                  <WorkspaceProvider>
                    <Questions>
                      <RootNavigator />
                    </Questions>
                  </WorkspaceProvider>
                </StartGate>
                <Toasts />
                <StatusBar style="dark" />
              </PaperProvider>
            </I18nextProvider>
          </ReduxProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
