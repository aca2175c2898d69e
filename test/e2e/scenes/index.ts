import { backlogScenes } from './backlog';
import { editorScenes } from './editor';
import { habitsScenes } from './habits';
import { liveScenes } from './live';
import { organizeScenes } from './organize';
import { settingsScenes } from './settings';
import { timelineScenes } from './timeline';
import { todayScenes } from './today';

/** Every screen and state. The screenshots and the layout and access checks all walk this list. */
export const SCENES = [
  ...todayScenes,
  ...timelineScenes,
  ...liveScenes,
  ...backlogScenes,
  ...editorScenes,
  ...organizeScenes,
  ...habitsScenes,
  ...settingsScenes,
];
