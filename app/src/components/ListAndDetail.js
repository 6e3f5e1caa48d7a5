import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, space } from "../assets/theme";
import useDetailFocus from "../hooks/useDetailFocus";
import useIsWide from "../hooks/useIsWide";

/**
 * The body of a `Screen` with a paged list. On a wide screen the `filters` stay in sight and the
 * `detail` stands beside the list; on a narrow one they scroll away with it. A tablet that is
 * turned upright keeps an open detail, and what was typed there, in place of the list.
 */
const ListAndDetail = ({ filters, pageNumber, detail, children }) => {
  const isWide = useIsWide();
  const list = useRef(null);
  const pane = useDetailFocus(detail?.key);
  useEffect(() => void list.current.scrollTo({ y: 0, animated: false }), [pageNumber]);

  return (
    <>
      {isWide && <View style={styles.filters}>{filters}</View>}
      <View style={styles.panes}>
        <ScrollView
          ref={list}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          style={detail && !isWide ? styles.hidden : styles.fill}
        >
          {!isWide && filters}
          {children}
        </ScrollView>
        {detail && (
          <View ref={pane} tabIndex={-1} style={styles.pane}>
            {detail}
          </View>
        )}
      </View>
    </>
  );
};

export default ListAndDetail;

const styles = StyleSheet.create({
  filters: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1, outlineWidth: 0, outlineStyle: "solid" },
  hidden: { display: "none" },
  fill: { flex: 1 },
  list: { flexGrow: 1, gap: space.md, padding: space.lg },
});
