/** How one screen of the stack covers another. */
export const STACKING = {
  screenOptions: { headerShown: false, animation: 'ios_from_right' },
} as const;
