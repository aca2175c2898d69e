import type { Scene } from './scene';

export const todayScenes: Scene[] = [
  { name: 'today' },
  { name: 'today-task-menu', steps: ['menu-post'] },
  { name: 'today-choose-date', steps: ['menu-post', 'choose-date'] },
];
