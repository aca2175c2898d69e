import { MAX_LENGTH } from '@Constants/Limits';
import { SWATCHES } from '@Constants/Palette';

import type { PartialData } from './builders';

const COLORS = Object.values(SWATCHES).map(({ solid }) => solid);

const filled = (start: string, length: number) =>
  start + 'w'.repeat(length - Array.from(start).length);

export const MARKUP = `<b>"It's"</b> {{count}} $t(tabs.today); DROP TABLE tasks`;

const tags = Array.from({ length: 30 }, (_, index) => ({
  id: `tag${index}`,
  name: index === 0 ? filled('🔥 ', MAX_LENGTH.tag) : `tag ${index}`,
  color: COLORS[index % COLORS.length],
}));

/** Names at their full length, emoji, markup, and thirty tags on one task. */
export const AWKWARD = {
  areas: [{ id: 'area', name: filled('🏡 Family and ', MAX_LENGTH.area) }],
  projects: [
    { id: 'long', areaId: 'area', name: filled('Renovation of ', MAX_LENGTH.project) },
    { id: 'markup', name: MARKUP, color: SWATCHES.pink.solid },
  ],
  tags,
  tasks: [
    { id: 'tagged', title: '👨‍👩‍👧 Việc nhà 買い物', tagIds: tags.map(({ id }) => id) },
    { id: 'long', title: filled('Call about ', MAX_LENGTH.title), projectId: 'long' },
    { id: 'markup', title: MARKUP, projectId: 'markup' },
  ],
} satisfies PartialData;
