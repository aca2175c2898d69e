import type { Scene } from './scene';

export const habitsScenes: Scene[] = [];
