import { coordinatesOf } from "@oranota/domain";
import { useTranslation } from "react-i18next";
import { colors } from "../../../assets/theme";
import Card from "../../../components/Card";
import IconButton from "../../../components/IconButton";
import ListRow from "../../../components/ListRow";
import PermissionNote from "../../../components/PermissionNote";
import Spinner from "../../../components/Spinner";
import useFormats from "../../../hooks/useFormats";

/** Shows what `usePosition` gives. */
const PositionCard = ({ position, isDenied, isSearching, search }) => {
  const { t } = useTranslation();
  const formats = useFormats();

  function texts() {
    if (isSearching) return { title: t("projects.searching"), detail: t("projects.goOn") };
    if (!position)
      return { title: t("projects.noPosition"), detail: !isDenied && t("projects.typeAddress") };
    const metres = formats.number(Math.ceil(position.accuracy));
    return {
      title: coordinatesOf(position),
      detail: position.accuracy && t("projects.accuracy", { metres }),
    };
  }

  const after = isSearching ? (
    <Spinner aria-hidden />
  ) : (
    <IconButton
      icon="refresh"
      label={t("projects.searchAgain")}
      color={colors.accent}
      onPress={search}
    />
  );
  return (
    <Card>
      <ListRow icon="navigate-outline" aria-live="polite" after={after} {...texts()} />
      {isDenied && <PermissionNote text={t("projects.locationDenied")} />}
    </Card>
  );
};

export default PositionCard;
