import type { Settings } from '@Types/model';

import { commit } from './write';

export const updateSettings = (changed: Partial<Settings>) =>
  commit(({ data }) => ({ write: { settings: { ...data.settings, ...changed } } }));
