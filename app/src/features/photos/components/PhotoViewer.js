import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { colors, space } from "../../../assets/theme";
import AttachmentImage from "../../../components/AttachmentImage";
import IconButton from "../../../components/IconButton";
import Overlay from "../../../components/Overlay";
import Text from "../../../components/Text";

/** One of the photos over the whole screen. `onShow` gets the id of another, or null to close. */
const PhotoViewer = ({ photos, index, t, onShow }) => {
  const title = t("photos.one", { number: index + 1 });
  const close = () => onShow(null);
  const step = (by) => () => onShow(photos.at((index + by) % photos.length).id);
  return (
    <Overlay label={title} onClose={close}>
      <SafeAreaView style={styles.page}>
        <View style={[styles.bar, styles.top]}>
          <Text kind="title" role="heading" aria-level={2}>
            {title}
          </Text>
          <IconButton icon="close" label={t("common.close")} onPress={close} />
        </View>
        <AttachmentImage
          attachment={photos[index]}
          label={title}
          resizeMode="contain"
          style={styles.photo}
        />
        {photos.length > 1 && (
          <View style={styles.bar}>
            <IconButton icon="chevron-back" label={t("photos.previous")} onPress={step(-1)} />
            <Text kind="strong" aria-live="polite">
              {t("photos.position", { number: index + 1, total: photos.length })}
            </Text>
            <IconButton icon="chevron-forward" label={t("photos.next")} onPress={step(1)} />
          </View>
        )}
      </SafeAreaView>
    </Overlay>
  );
};

export default PhotoViewer;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    padding: space.sm,
  },
  top: { justifyContent: "space-between", paddingLeft: space.lg },
  photo: { flex: 1, borderRadius: 0 },
});
