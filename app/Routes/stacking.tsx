/** How one screen of the stack covers another. */
export const STACKING = {
  screenOptions: { headerShown: false, animation: 'ios_from_right' },
} as const;

/** How one tab takes the place of another. */
export const TABBING = { screenOptions: { headerShown: false } } as const;
