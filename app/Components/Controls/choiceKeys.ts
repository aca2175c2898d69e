/** The keys of a checkbox, switch, radio button or tab. A phone's system has its own. */
export const CHOICE_KEYS = {};
