import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { radius, space } from "../../../assets/theme";
import AttachmentImage from "../../../components/AttachmentImage";
import DeletePhotoButton from "./DeletePhotoButton";
import PhotoViewer from "./PhotoViewer";

const Thumbnail = memo(function Thumbnail({ photo, label, onOpen }) {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={() => onOpen(photo.id)}
      style={styles.thumbnail}
    >
      <AttachmentImage attachment={photo} label={label} style={styles.square} />
    </TouchableRipple>
  );
});

/** Thumbnails that open full size. `t` is the reader's translator. */
const PhotoGrid = ({ photos, isEditable = false, t }) => {
  const [openId, setOpenId] = useState(null);
  const openIndex = photos.findIndex(({ id }) => id === openId);
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <Thumbnail
            photo={photo}
            label={t("photos.one", { number: index + 1 })}
            onOpen={setOpenId}
          />
          {isEditable && <DeletePhotoButton photo={photo} number={index + 1} />}
        </View>
      ))}
      {openIndex >= 0 && <PhotoViewer {...{ photos, t }} index={openIndex} onShow={setOpenId} />}
    </View>
  );
};

export default PhotoGrid;

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
  cell: { width: "33.3%", maxWidth: 172, padding: space.xs },
  thumbnail: { borderRadius: radius.field },
  square: { aspectRatio: 1 },
});
