/** Each tab, and what it says on a fresh install. */
export const EMPTY_TABS = [
  ['today', 'Nothing planned yet'],
  ['timeline', 'Nothing scheduled yet'],
  ['backlog', 'Your backlog is empty'],
  ['habits', 'No habits yet'],
  ['organize', 'Nothing to organize yet'],
];
