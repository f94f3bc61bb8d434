export const lightColors = {
  background: "#F4F3F0",
  surface: "#FFFFFF",
  border: "#E6E4DF",
  text: "#1B1B22",
  textMuted: "#62626E",
  accent: "#4353B0",
  onAccent: "#FFFFFF",
  accentSoft: "#E9EBF9",
  /** The accent on a fill of the text colour, such as a toast. */
  inverseAccent: "#A9B4FF",
  danger: "#B3261E",
  onDanger: "#FFFFFF",
  scrim: "rgba(18, 18, 23, 0.5)",
  newText: "#36449A",
  newFill: "#E3E6F8",
  learningText: "#7A4A05",
  learningFill: "#FBEBCB",
  learnedText: "#1E6334",
  learnedFill: "#D9F0DF",
  newBar: "#4353B0",
  learningBar: "#C47F17",
  learnedBar: "#2F8A4C",
  learnedBarMuted: "#B4DCC0",
  /** Text and controls on a cover palette's primary or shade colour. */
  onCover: "#FFFFFF",
  onCoverMuted: "rgba(255, 255, 255, 0.84)",
  onCoverTrack: "rgba(255, 255, 255, 0.3)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: "#121217",
  surface: "#1E1E26",
  border: "#30303B",
  text: "#F2F1F6",
  textMuted: "#A3A2B0",
  accent: "#A9B4FF",
  onAccent: "#121217",
  accentSoft: "#282C4D",
  inverseAccent: "#4353B0",
  danger: "#F2B8B5",
  onDanger: "#121217",
  scrim: "rgba(0, 0, 0, 0.65)",
  newText: "#BCC4FF",
  newFill: "#282C4D",
  learningText: "#F3C878",
  learningFill: "#41300F",
  learnedText: "#93DBA6",
  learnedFill: "#17381F",
  newBar: "#A9B4FF",
  learningBar: "#F3C878",
  learnedBar: "#93DBA6",
  learnedBarMuted: "#356344",
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { small: 12, card: 16, sheet: 24, pill: 999 };
export const sizes = { touchTarget: 44, button: 52, cover: 56 };
export const opacities = { pressed: 0.6, disabled: 0.45 };
export const ANIMATION_DURATION_MS = 200;

export const fontFamilies = {
  serif: "Fraunces_600SemiBold",
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
};

const { serif, regular, semibold } = fontFamilies;

export const textVariants = {
  display: { fontFamily: serif, fontSize: 56, lineHeight: 66 },
  headword: { fontFamily: serif, fontSize: 44, lineHeight: 54 },
  title: { fontFamily: serif, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: serif, fontSize: 24, lineHeight: 30 },
  word: { fontFamily: serif, fontSize: 19, lineHeight: 25 },
  lead: { fontFamily: regular, fontSize: 19, lineHeight: 28 },
  transcript: { fontFamily: semibold, fontSize: 19, lineHeight: 27 },
  section: { fontFamily: semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const;

export type TextVariant = keyof typeof textVariants;
