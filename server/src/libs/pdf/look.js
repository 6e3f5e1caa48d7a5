// Measures are in points. The left margin leaves room for a hole punch.
export const PAGE = { left: 60, top: 52, width: 488, bottom: 776, footer: 788 };

export const COLORS = {
  text: "#1C1917",
  muted: "#57534E",
  accent: "#C2410C",
  hairline: "#D6D3D1",
  tint: "#F5F6F8",
};

const style = (font, size, leading, color = COLORS.text) => ({ font, size, leading, color });

export const STYLES = {
  title: style("bold", 21, 28),
  firm: style("bold", 13, 18, COLORS.accent),
  heading: style("bold", 11.5, 16),
  body: style("regular", 9.5, 13.5),
  strong: style("bold", 9.5, 13.5),
  detail: style("regular", 8, 11.5, COLORS.muted),
};
