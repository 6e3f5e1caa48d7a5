import { attachmentsOfKind, LIMITS } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button";
import ButtonRow from "../../../components/ButtonRow";
import Card from "../../../components/Card";
import Note from "../../../components/Note";
import PermissionNote from "../../../components/PermissionNote";
import Row from "../../../components/Row";
import Spinner from "../../../components/Spinner";
import Text from "../../../components/Text";
import useAddPhotos from "../hooks/useAddPhotos";
import usePickPhotos from "../hooks/usePickPhotos";
import PhotoGrid from "./PhotoGrid";

/** A draft's photos, with the ways to add and delete them. */
const PhotoPicker = ({ report }) => {
  const { t } = useTranslation();
  const { add, isAdding } = useAddPhotos(report.id);
  const pick = usePickPhotos(report.id, add);
  const photos = attachmentsOfKind(report, "photo");
  const limit = LIMITS.photos - photos.length;
  const opening = (from) => ({
    disabled: limit === 0,
    isBusy: pick.isPending && pick.variables.from === from,
    onPress: () => pick.mutate({ from, limit }),
  });

  const count = (
    <Row>
      {isAdding && <Spinner aria-label={t("photos.adding")} />}
      <Text kind="detail">
        {t("photos.position", { number: photos.length, total: LIMITS.photos })}
      </Text>
    </Row>
  );
  return (
    <Card title={t("common.field.photos")} aside={count}>
      <ButtonRow>
        <Button icon="camera-outline" label={t("photos.take")} {...opening("camera")} />
        <Button icon="images-outline" label={t("photos.choose")} {...opening("library")} />
      </ButtonRow>
      {limit === 0 && <Note text={t("errors.TOO_MANY_PHOTOS")} />}
      {pick.error?.code === "CAMERA_DENIED" ? (
        <PermissionNote text={t("errors.CAMERA_DENIED")} />
      ) : (
        <Note error={pick.error} />
      )}
      {photos.length > 0 && <PhotoGrid {...{ photos, t }} isEditable />}
    </Card>
  );
};

export default PhotoPicker;
