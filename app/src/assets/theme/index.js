import { MD3LightTheme } from "react-native-paper";

export const colors = {
  accent: "#C2410C",
  accentDark: "#9A3412",
  tint: "#FFEDD5",
  page: "#F5F6F8",
  card: "#FFFFFF",
  hairline: "#E7E5E4",
  outline: "#8A837D",
  text: "#1C1917",
  muted: "#57534E",
  placeholder: "#78716C",
  scrim: "rgba(28, 25, 23, 0.45)",
};

/** Text on its tint, for badges and notes. */
export const tones = {
  good: { text: "#166534", tint: "#DCFCE7" },
  waiting: { text: "#854D0E", tint: "#FEF9C3" },
  failed: { text: "#B91C1C", tint: "#FEE2E2" },
  accent: { text: colors.accentDark, tint: colors.tint },
  neutral: { text: colors.muted, tint: "#EDEBE9" },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { field: 12, card: 16, sheet: 24, pill: 999 };

export const size = {
  target: 48,
  mainAction: 56,
  dialog: 480,
  form: 720,
  wide: 900,
  roomy: 1150,
  sideBar: 248,
};

export const type = {
  title: { fontSize: 22, lineHeight: 28, fontWeight: "800" },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  detail: { fontSize: 14, lineHeight: 20, color: colors.muted },
  small: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
};

const paperRole = (name, Name) => ({
  [name]: colors.accent,
  [`on${Name}`]: colors.card,
  [`${name}Container`]: colors.tint,
  [`on${Name}Container`]: colors.accentDark,
});

export const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    ...paperRole("primary", "Primary"),
    ...paperRole("secondary", "Secondary"),
    ...paperRole("tertiary", "Tertiary"),
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.hairline,
    onSurfaceVariant: colors.muted,
    inversePrimary: colors.tint,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    error: tones.failed.text,
    errorContainer: tones.failed.tint,
    backdrop: colors.scrim,
    elevation: Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.card]),
    ),
  },
};
