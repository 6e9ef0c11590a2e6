import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import type { Palette } from './palettes';

extend([a11yPlugin]);

export interface BrandColors {
  /** The top of the page gradient. */
  brandWash: string;
  /** Background of chips and selected rows. */
  brandSurface: string;
  /** Text, icons, bars and charts, on any background of the theme. */
  brand: string;
  /** The institution's own colour, as a background for `onBrandSolid`. */
  brandSolid: string;
  onBrandSolid: string;
}

// Above WCAG's 4.5, because colord rounds luminance to two decimal places.
const MINIMUM_CONTRAST = 4.75;
const LIGHTNESS_STEP = 0.01;
const AMBER_HUE = 42;
const MAX_YELLOW_HUE = 66;
const MAX_CYAN_HUE = 190;
const DEFAULT_LIGHT_BRAND = {
  brandWash: '#FFEC8A',
  brandSurface: '#FFF7CC',
  brand: '#7A5C00',
};

/** Changes the lightness of `color` in `direction` until it is readable against each of `others`. */
function adjustForContrast(
  color: Colord,
  direction: 'lighten' | 'darken',
  others: string[],
): string {
  let adjusted = color;
  while (
    others.some(
      other => colord(adjusted.toHex()).contrast(other) < MINIMUM_CONTRAST,
    )
  ) {
    adjusted = adjusted[direction](LIGHTNESS_STEP);
  }
  return adjusted.toHex();
}

/** Derives the brand tokens of one theme from an institution's colour, or from gold if it is null. */
export function deriveBrandColors(
  color: string | null,
  palette: Palette,
  isDark: boolean,
): BrandColors {
  const base = colord(color ?? palette.gold);
  const { h, s, l } = base.toHsl();
  // Saturated light tones of green and cyan look fluorescent.
  const isGreen = h > MAX_YELLOW_HUE && h <= MAX_CYAN_HUE;
  // Yellow turns olive when it is darkened, so its dark tones are amber.
  const isYellow = h > AMBER_HUE && h <= MAX_YELLOW_HUE;
  const createTone = (maxSaturation: number, lightness: number): Colord =>
    colord({
      h: isYellow && lightness < 50 ? AMBER_HUE : h,
      s: Math.min(s, maxSaturation),
      l: lightness,
    });

  const backgroundDirection = isDark ? 'darken' : 'lighten';
  const textColors = [palette.text, palette.textSecondary];
  const brandWash = adjustForContrast(
    isDark ? createTone(50, 15) : createTone(isGreen ? 58 : 100, 82),
    backgroundDirection,
    textColors,
  );
  const brandSurface = adjustForContrast(
    isDark ? createTone(40, 18) : createTone(isGreen ? 56 : 90, 92),
    backgroundDirection,
    textColors,
  );
  const brand = adjustForContrast(
    isDark
      ? createTone(isGreen ? 60 : 100, Math.max(l, 58))
      : createTone(90, Math.min(l, 42)),
    isDark ? 'lighten' : 'darken',
    [brandWash, brandSurface, palette.background, palette.card, palette.fill],
  );
  const prefersInk = base.luminance() > 0.35;
  const onBrandSolid = prefersInk ? palette.ink : palette.white;
  const brandSolid = adjustForContrast(
    base,
    prefersInk ? 'lighten' : 'darken',
    [onBrandSolid],
  );

  const derived = { brandWash, brandSurface, brand, brandSolid, onBrandSolid };
  return color === null && !isDark
    ? { ...derived, ...DEFAULT_LIGHT_BRAND }
    : derived;
}
