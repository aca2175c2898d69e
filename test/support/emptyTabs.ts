/** Each tab, and what it says on a fresh install. */
export const EMPTY_TABS = [
  ['today', 'Nothing planned yet'],
  ['timeline', 'Nothing scheduled yet'],
  ['backlog', 'Your backlog is empty'],
  ['habits', 'No habits yet'],
  ['organize', 'Nothing to organize yet'],
];

/** Each tab's name, and what it says on a fresh install, in German. */
export const GERMAN_TABS = [
  ['Heute', 'Noch nichts geplant'],
  ['Zeitplan', 'Noch nichts im Zeitplan'],
  ['Backlog', 'Dein Backlog ist leer'],
  ['Routinen', 'Noch keine Routinen'],
  ['Verwalten', 'Noch nichts zu verwalten'],
];
