import { attachmentsOfKind, translator } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import Card from "../../../components/Card";
import PhotoGrid from "./PhotoGrid";

/** A report's photos, to look at. It may be in another `language` than the app. */
const PhotoGallery = ({ report, language }) => {
  const { i18n } = useTranslation();
  const t = translator(language ?? i18n.language);
  const photos = attachmentsOfKind(report, "photo");
  if (photos.length === 0) return null;
  return (
    <Card title={t("common.field.photos")}>
      <PhotoGrid {...{ photos, t }} />
    </Card>
  );
};

export default PhotoGallery;
