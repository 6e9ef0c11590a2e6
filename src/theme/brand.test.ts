import fc from 'fast-check';
import { deriveBrandColors } from './brand';
import { darkPalette, lightPalette } from './palettes';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const anyColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

it.each([
  ['light', lightPalette, false],
  ['dark', darkPalette, true],
])(
  'keeps every text and background pair at 4.5:1 in the %s theme',
  (_, palette, isDark) => {
    fc.assert(
      fc.property(anyColor, color => {
        const colors = {
          ...palette,
          ...deriveBrandColors(color, palette, isDark),
        };
        const contrasts = ['text', 'textSecondary', 'brand'].flatMap(text =>
          ['brandWash', 'brandSurface', 'background', 'card', 'fill'].map(
            background => getContrast(colors[text], colors[background]),
          ),
        );

        expect(
          Math.min(
            ...contrasts,
            getContrast(colors.onBrandSolid, colors.brandSolid),
          ),
        ).toBeGreaterThanOrEqual(4.5);
      }),
      {
        seed: 1,
        numRuns: 300,
        examples: [['#ffffff'], ['#000000'], ['#ffff00'], [null]],
      },
    );
  },
);
