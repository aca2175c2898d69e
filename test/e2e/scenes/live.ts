import type { Scene } from './scene';

export const liveScenes: Scene[] = [];
