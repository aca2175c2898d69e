import type { Scene } from './scene';

export const organizeScenes: Scene[] = [];
