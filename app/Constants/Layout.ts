export const GUTTER = 14;
export const CARD_GAP = 8;

/** The least side of anything that can be tapped. */
export const TARGET = 44;

export const RADIUS = { block: 10, tile: 12, card: 15, sheet: 20, tabBar: 30, pill: 999 } as const;

/** Windows at least this wide get two panes. */
export const WIDE_WINDOW = 720;

/** Windows lower than this, those of small phones and of any phone on its side, save height. */
export const SHORT_WINDOW = 700;

/** Windows lower than this, and wider than high, set side by side what others stack. */
export const FLAT_WINDOW = 500;

/** Text scaled beyond this needs more room than small fixed shapes give it. */
export const LARGE_TEXT = 1.3;

/** A single column is centred, and no wider than this. */
export const COLUMN_WIDTH = 640;

/** What a list leaves at its end to clear the floating "+". */
export const FAB_CLEARANCE = 88;

export const DURATION = { feedback: 150, change: 300 } as const;
