/** What the app itself multiplies font sizes by. A phone scales text without help. */
export const OWN_TEXT_SCALE = 1;
