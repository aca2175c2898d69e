import type { Tint } from '@Constants/Theme';
import { useTheme } from '@Contexts/ThemeContext';
import { useDataStore } from '@Stores/dataStore';
import type { Project, Settings } from '@Types/model';

export const useSettings = (): Settings => useDataStore((data) => data.settings);

export const useProject = (id: string | null): Project | undefined =>
  useDataStore((data) => data.projects.find((project) => project.id === id));

/** A task wears its project's colour. */
export const useProjectTint = (id: string | null): Tint => useTheme().tint(useProject(id)?.color);
