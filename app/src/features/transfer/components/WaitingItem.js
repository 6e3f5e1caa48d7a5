import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space, tones } from "../../../assets/theme";
import Button from "../../../components/Button";
import errorText from "../../../components/errorText";
import Progress from "../../../components/Progress";
import Row from "../../../components/Row";
import Text from "../../../components/Text";
import useConfirm from "../../../hooks/useConfirm";
import useFormats from "../../../hooks/useFormats";
import useConnection from "../hooks/useConnection";
import useWayOut from "../hooks/useWayOut";
import SyncBadge from "./SyncBadge";

const WAYS_TO_CONFIRM = ["reopen", "giveUp", "discard"];

function outlookOf({ blocker, isFailed, isWaiting }, connection) {
  if (isFailed) return null;
  if (blocker) return blocker;
  if (connection !== "online") return "connection";
  return isWaiting ? "time" : "turn";
}

/** One thing that waits to be sent: why, until when, and what the user can do about it. */
const WaitingItem = ({ item, onResolve }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const confirm = useConfirm();
  const wayOut = useWayOut();
  const outlook = outlookOf(item, useConnection().connection);
  const name = [t(`transfer.kind.${item.kind}`), item.sizeBytes && formats.fileSize(item.sizeBytes)]
    .filter(Boolean)
    .join(" · ");

  async function take(way) {
    if (way === "resolve") return onResolve(item.reportId);
    const label = t(`transfer.way.${way}`);
    const question = {
      title: label,
      message: t(`transfer.warning.${way}`),
      confirmLabel: label,
      isDestructive: true,
    };
    if (!WAYS_TO_CONFIRM.includes(way) || (await confirm(question)))
      wayOut.mutate({ way, ...item });
  }

  return (
    <View style={styles.item}>
      <Row isSpread>
        <Text kind="strong">{name}</Text>
        <SyncBadge state={item.isFailed ? "failed" : "pending"} />
      </Row>
      {item.receivedBytes > 0 && (
        <Progress label={name} share={item.receivedBytes / item.sizeBytes} />
      )}
      {item.code ? (
        <Text kind="detail" color={item.isFailed ? tones.failed.text : undefined}>
          {t(`transfer.reason.${item.code}`, errorText(item))}
        </Text>
      ) : null}
      {outlook ? (
        <Text kind="detail">
          {t(`transfer.waitsFor.${outlook}`, { time: formats.time(item.dueAt) })}
        </Text>
      ) : null}
      {item.waysOut.length > 0 && (
        <Row>
          {item.waysOut.map((way) => (
            <Button
              key={way}
              label={t(`transfer.way.${way}`)}
              onPress={() => take(way)}
              style={styles.way}
            />
          ))}
        </Row>
      )}
    </View>
  );
};

export default WaitingItem;

const styles = StyleSheet.create({
  item: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline },
  way: { flexGrow: 1, flexShrink: 1, marginTop: space.xs },
});
