import figtreeBold from "@/assets/fonts/Figtree-Bold.ttf";
import figtreeRegular from "@/assets/fonts/Figtree-Regular.ttf";
import frauncesSemiBold from "@/assets/fonts/Fraunces-SemiBold.ttf";

export const fonts = {
  regular: "Figtree-Regular",
  bold: "Figtree-Bold",
  display: "Fraunces-SemiBold",
} as const;

export const fontAssets = {
  [fonts.regular]: figtreeRegular,
  [fonts.bold]: figtreeBold,
  [fonts.display]: frauncesSemiBold,
};

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: fonts.display, fontSize: 32, lineHeight: 38 },
  headline: { fontFamily: fonts.display, fontSize: 26, lineHeight: 32 },
  subheadline: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  smallBold: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { small: 12, control: 16, card: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 54,
  icon: 20,
  /** A single column of content grows no wider than this. */
  readableWidth: 640,
  wideWidth: 1100,
  /** From this window width, screens place their parts side by side. */
  wideBreakpoint: 700,
  /** Below this window width, screens shrink or drop their decoration. */
  narrowBreakpoint: 380,
  /** Below this window height, as in landscape, screens drop what would hide their main action. */
  shortBreakpoint: 500,
} as const;
