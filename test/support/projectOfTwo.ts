/** Where acceptance check 11 starts. */
export const PROJECT_OF_TWO = {
  data: {
    areas: [{ id: 'Work' }],
    projects: [{ id: 'Website', areaId: 'Work' }, { id: 'Errands' }],
    tags: [{ id: 'urgent' }, { id: 'calls' }],
    tasks: [
      { id: 'Draft', projectId: 'Website', tagIds: ['urgent'] },
      { id: 'Publish', projectId: 'Website', tagIds: ['calls', 'urgent'] },
      { id: 'Shop', projectId: 'Errands' },
    ],
  },
};
