import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors, tones } from "../assets/theme";
import Icon from "./Icon";
import ListRow from "./ListRow";
import Progress from "./Progress";
import useFormats from "../hooks/useFormats";
import useOpenDocument from "../hooks/useOpenDocument";

const HELD = { name: "checkmark-circle", color: tones.good.text };
const TO_FETCH = { name: "cloud-download-outline", color: colors.muted };

const ProjectDocument = ({ document }) => {
  const { t } = useTranslation();
  const { open, isPending, share } = useOpenDocument(document);
  const { title, sizeBytes, isOnDevice } = document;
  const size = useFormats().fileSize(sizeBytes);
  return (
    <View>
      <ListRow
        icon="document-text-outline"
        title={title}
        detail={isOnDevice ? `${size} · ${t("transfer.state.local")}` : size}
        after={<Icon {...(isOnDevice ? HELD : TO_FETCH)} />}
        disabled={isPending}
        onPress={open}
      />
      {isPending && !isOnDevice && <Progress label={title} share={share} />}
    </View>
  );
};

export default ProjectDocument;
