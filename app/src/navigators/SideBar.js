import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, size, space } from "../assets/theme";
import Logo from "../components/Logo";
import Text from "../components/Text";
import useAccount from "../hooks/useAccount";
import NavItem from "./NavItem";
import { FIELD_TABS, OFFICE_TABS } from "./routes";

const SideBar = ({ home, navigation }) => {
  const { t } = useTranslation();
  const { user, isAdmin } = useAccount();
  const active = getFocusedRouteNameFromRoute(home) ?? (isAdmin ? OFFICE_TABS : FIELD_TABS)[0].name;

  const group = (title, tabs) => (
    <View style={styles.group}>
      {isAdmin && (
        <Text kind="small" color={colors.muted} style={styles.inset}>
          {title}
        </Text>
      )}
      <View role="tablist" aria-orientation="vertical" aria-label={title}>
        {tabs.map(({ name, icon }) => (
          <NavItem
            key={name}
            isInSideBar
            label={t(`common.tabs.${name}`)}
            icon={icon}
            isActive={name === active}
            onPress={() => navigation.popTo("Home", { screen: name, merge: true })}
          />
        ))}
      </View>
    </View>
  );

  return (
    <ScrollView role="navigation" style={styles.bar} contentContainerStyle={styles.content}>
      <View style={styles.brand}>
        <Logo size={40} />
        <View style={styles.fill}>
          <Text kind="heading">{t("common.appName")}</Text>
          {user && (
            <Text kind="detail" numberOfLines={2}>
              {user.orgName}
            </Text>
          )}
        </View>
      </View>
      {isAdmin && group(t("common.tabs.Office"), OFFICE_TABS)}
      {group(t("common.tabs.Field"), FIELD_TABS)}
    </ScrollView>
  );
};

export default SideBar;

const styles = StyleSheet.create({
  bar: { flexGrow: 0, width: size.sideBar, borderRightWidth: 1, borderColor: colors.hairline },
  content: { gap: space.xl, padding: space.md },
  brand: { flexDirection: "row", alignItems: "center", gap: space.md, paddingHorizontal: space.sm },
  group: { gap: space.sm },
  inset: { paddingHorizontal: space.lg },
  fill: { flex: 1 },
});
