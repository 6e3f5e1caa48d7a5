import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../assets/theme";
import useAccount from "../hooks/useAccount";
import NavItem from "./NavItem";
import { FIELD_TABS, OFFICE_TABS } from "./routes";

/** Seven tabs do not fit a phone, so the office's four share one, and show in a row of their own. */
const TabBar = ({ state, navigation }) => {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  const active = state.routes[state.index].name;
  const isInOffice = OFFICE_TABS.some(({ name }) => name === active);
  const open = (name) => navigation.navigate(name, undefined, { merge: true });
  const item = ({ name, icon }) => (
    <NavItem
      key={name}
      label={t(`common.tabs.${name}`)}
      icon={icon}
      isActive={name === active}
      onPress={() => open(name)}
    />
  );

  return (
    <>
      {isInOffice && (
        <View role="tablist" style={styles.bar}>
          {OFFICE_TABS.map(({ name }) => item({ name }))}
        </View>
      )}
      <View role="tablist" style={styles.bar}>
        {isAdmin && (
          <NavItem
            label={t("common.tabs.Office")}
            icon="business"
            isActive={isInOffice}
            onPress={() => open("Inbox")}
          />
        )}
        {FIELD_TABS.map(item)}
      </View>
    </>
  );
};

export default TabBar;

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
