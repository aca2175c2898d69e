import type { PartialData } from './builders';

/** Tasks tagged "urgent" in two projects, among others that are not. */
export const URGENT_IN_TWO_PROJECTS = {
  areas: [{ id: 'work', name: 'Work' }],
  projects: [
    { id: 'garden', name: 'Garden' },
    { id: 'site', name: 'Website', areaId: 'work' },
  ],
  tags: [{ id: 'urgent' }, { id: 'calls' }],
  tasks: [
    { id: 'fence', title: 'Mend fence', projectId: 'garden', tagIds: ['urgent'] },
    { id: 'login', title: 'Fix login', projectId: 'site', tagIds: ['urgent'], estimateMin: 60 },
    { id: 'host', title: 'Ring host', projectId: 'site', tagIds: ['calls'], estimateMin: 15 },
    { id: 'milk', title: 'Đi chợ', notes: 'Oat milk', estimateMin: 500 },
  ],
} satisfies PartialData;
