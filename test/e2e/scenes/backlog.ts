import type { Scene } from './scene';

export const backlogScenes: Scene[] = [];
