import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { colors, radius, size, space } from "../assets/theme";
import Text from "./Text";

const Cells = ({ columns, role, contentOf }) =>
  columns.map((column) => (
    <View
      key={column.title}
      role={role}
      style={[
        column.width ? { width: column.width } : { flex: column.flex ?? 1 },
        column.isNumber ? styles.end : styles.start,
      ]}
    >
      {contentOf(column)}
    </View>
  ));

/**
 * A column is `{ title, render(row), width or flex, isNumber }`. With `onOpen(row)`, each row is one
 * button, and is read out as such.
 */
const Table = ({ label, columns, rows, openId, onOpen }) => (
  <View role={onOpen ? "group" : "table"} aria-label={label} style={styles.table}>
    <View role="row" aria-hidden={Boolean(onOpen)} style={styles.row}>
      <Cells
        columns={columns}
        role="columnheader"
        contentOf={({ title }) => (
          <Text kind="small" color={colors.muted}>
            {title}
          </Text>
        )}
      />
    </View>
    {rows.map((row) =>
      onOpen ? (
        <TouchableRipple
          key={row.id}
          role="button"
          aria-current={row.id === openId}
          onPress={() => onOpen(row)}
          style={[styles.row, styles.line, row.id === openId && styles.open]}
        >
          <Cells columns={columns} contentOf={({ render }) => render(row)} />
        </TouchableRipple>
      ) : (
        <View key={row.id} role="row" style={[styles.row, styles.line]}>
          <Cells columns={columns} role="cell" contentOf={({ render }) => render(row)} />
        </View>
      ),
    )}
  </View>
);

export default Table;

const styles = StyleSheet.create({
  table: {
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    outlineOffset: -2,
  },
  line: { minHeight: size.target, borderTopWidth: 1, borderColor: colors.hairline },
  open: { backgroundColor: colors.page, boxShadow: `inset 4px 0 0 ${colors.accent}` },
  start: { gap: 2 },
  end: { gap: 2, alignItems: "flex-end" },
});
