import { getContrast, mix, toHex } from 'color2k';

import { type Palette, PALETTES, type Scheme, SWATCHES } from './Palette';
import { remembered } from './remembered';

/** The shades of one item's colour. All are opaque. */
export interface Tint {
  solid: string;
  /** Reaches 4.5:1 on the page, on a plain card, on `card` and on `wash`. */
  text: string;
  /** The ground of the item's card. */
  card: string;
  /** The ground of a block, tray item or tag. */
  wash: string;
  /** The ground of a block that is done. */
  faint: string;
  /** The ground of an idle check button on the item's card. */
  tile: string;
}

export interface Theme {
  scheme: Scheme;
  colors: Palette;
  /** Without a colour, it is the indigo of the Inbox. */
  tint(color?: string): Tint;
}

const TEXT_CONTRAST = 4.5;

const blend = (ground: string, color: string, share: number) => toHex(mix(ground, color, share));

function createTint(solid: string, scheme: Scheme): Tint {
  const { page, card: plainCard } = PALETTES[scheme];
  const dark = scheme === 'dark';
  const faint = blend(page, solid, 0.11);
  const card = dark ? plainCard : faint;
  const wash = blend(page, solid, 0.2);
  const tile = blend(card, solid, 0.22);

  // A restored backup may hold any colour, so the shade is pushed until it can be read.
  const swatch = Object.values(SWATCHES).find((each) => each.solid === solid.toUpperCase());
  const start = swatch?.[scheme] ?? solid;
  const extreme = dark ? '#FFFFFF' : '#000000';
  const text = Array.from({ length: 20 }, (_, step) => blend(start, extreme, step / 20)).find(
    (shade) =>
      [plainCard, card, wash].every((ground) => getContrast(shade, ground) >= TEXT_CONTRAST),
  );
  return { solid, text: text ?? extreme, card, wash, faint, tile };
}

function createTheme(scheme: Scheme): Theme {
  const tintOf = remembered((color: string) => createTint(color, scheme));
  return {
    scheme,
    colors: PALETTES[scheme],
    tint: (color = SWATCHES.indigo.solid) => tintOf(color),
  };
}

export const THEMES: Record<Scheme, Theme> = {
  dark: createTheme('dark'),
  light: createTheme('light'),
};
