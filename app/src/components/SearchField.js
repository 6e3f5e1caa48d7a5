import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../assets/theme";
import Field from "./Field";
import Icon from "./Icon";

const SearchField = (props) => {
  const { t } = useTranslation();
  const glass = (
    <View style={styles.glass}>
      <Icon name="search" size={20} color={colors.muted} />
    </View>
  );
  return (
    <Field
      aria-label={t("common.search")}
      placeholder={t("common.search")}
      autoCorrect={false}
      enterKeyHint="search"
      before={glass}
      {...props}
    />
  );
};

export default SearchField;

const styles = StyleSheet.create({ glass: { paddingLeft: space.md } });
