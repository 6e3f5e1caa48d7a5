import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { colors, radius, size, space, tones } from "../../../assets/theme";
import Icon from "../../../components/Icon";
import useConfirm from "../../../hooks/useConfirm";
import useDeletePhoto from "../hooks/useDeletePhoto";

/** Lies on a thumbnail's corner. Its disc is smaller than its target, to leave the photo in view. */
const DeletePhotoButton = ({ photo, number }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const remove = useDeletePhoto();

  async function ask() {
    const question = { title: t("photos.removeTitle"), confirmLabel: t("common.delete") };
    if (await confirm({ ...question, isDestructive: true })) remove.mutate(photo);
  }

  return (
    <TouchableRipple
      role="button"
      aria-label={t("photos.remove", { number })}
      borderless
      onPress={ask}
      style={styles.target}
    >
      <View style={styles.disc}>
        <Icon name="trash-outline" size={18} color={tones.failed.text} />
      </View>
    </TouchableRipple>
  );
};

export default DeletePhotoButton;

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    top: 0,
    right: 0,
    width: size.target,
    height: size.target,
    padding: space.sm,
    borderRadius: radius.pill,
  },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
