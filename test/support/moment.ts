/** The Thursday on which tests and screenshots take place. */
export const TODAY = '2027-01-07';
export const NOW = `${TODAY}T11:20:00Z`;
