import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../../assets/theme";
import AttachmentImage from "../../../components/AttachmentImage";
import Card from "../../../components/Card";
import Text from "../../../components/Text";
import useFormats from "../../../hooks/useFormats";

const SignatureCard = ({ report: { signature, attachments } }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  if (!signature) return null;
  return (
    <Card title={t("common.field.signature")}>
      <AttachmentImage
        attachment={attachments.find(({ id }) => id === signature.attachmentId)}
        label={t("signature.of", { name: signature.signerName })}
        resizeMode="contain"
        style={styles.image}
      />
      <View style={styles.signer}>
        <Text kind="strong">{signature.signerName}</Text>
        <Text kind="detail">{formats.wallClock(signature.signedAt)}</Text>
      </View>
    </Card>
  );
};

export default SignatureCard;

const styles = StyleSheet.create({
  image: { height: 144, maxWidth: 260, backgroundColor: colors.card },
  signer: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline },
});
