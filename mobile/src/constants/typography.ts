import type { TextSize } from '@ambo/core/account/preferences';

export const FONT_FAMILIES = {
  serif: 'Lora_600SemiBold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
};

const { serif, regular, semibold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: serif, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: serif, fontSize: 26, lineHeight: 33 },
  heading: { fontFamily: serif, fontSize: 20, lineHeight: 27 },
  reading: { fontFamily: regular, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 23 },
  headline: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
};
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TEXT_SCALES: Record<TextSize, number> = { default: 1, large: 1.15, larger: 1.3, largest: 1.5 };

/** The limit of the text-size setting multiplied by the system's font scale. */
export const MAX_TEXT_SCALE = 2;
/** The limit for text in bars and strips, whose width is fixed. */
export const MAX_BAR_TEXT_SCALE = 1.2;
