import { SWATCHES } from '@Constants/Palette';
import { THEMES } from '@Constants/Theme';
import { getContrast } from 'color2k';
import fc from 'fast-check';

const anyColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);
const examples = [...Object.values(SWATCHES).map(({ solid }) => [solid]), ['#ffffff'], ['#000000']];

test.each(Object.values(THEMES))(
  "in the $scheme theme, text in any item's colour reaches 4.5:1",
  ({ colors, tint }) => {
    fc.assert(
      fc.property(anyColor, (color) => {
        const { text, card, wash } = tint(color);
        for (const ground of [colors.page, colors.card, card, wash]) {
          expect(getContrast(text, ground)).toBeGreaterThanOrEqual(4.5);
          expect(getContrast(colors.text, ground)).toBeGreaterThanOrEqual(4.5);
        }
        expect(getContrast(colors.secondary, card)).toBeGreaterThanOrEqual(4.5);
      }),
      { examples },
    );
  },
);
