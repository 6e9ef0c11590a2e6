import type { ColorName } from './ThemeProvider';

/** The background and foreground of chips, tiles and banners. */
export const tones = {
  neutral: { background: 'fill', foreground: 'textSecondary' },
  brand: { background: 'brandSurface', foreground: 'brand' },
  success: { background: 'successSurface', foreground: 'success' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  error: { background: 'errorSurface', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
