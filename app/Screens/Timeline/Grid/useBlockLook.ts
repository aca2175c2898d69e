import { useTheme } from '@Contexts/ThemeContext';
import { useFormats } from '@Hooks/useFormats';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlockAction } from './blocks';
import type { GridMetrics } from './geometry';
import { useGridSheet } from './styles';

const ACTIONS: BlockAction[] = ['activate', 'earlier', 'later', 'longer', 'shorter', 'unschedule'];

export type BlockLook = ReturnType<typeof useBlockLook>;

/** All that blocks share, read once so that a block itself needs no hook. */
export function useBlockLook(metrics: GridMetrics) {
  const { t } = useTranslation();
  const styles = useGridSheet();
  const theme = useTheme();
  const formats = useFormats();
  return useMemo(
    () => ({
      styles,
      theme,
      formats,
      metrics,
      actions: ACTIONS.map((name) => ({ name, label: t(`grid.actions.${name}`) })),
      words: {
        done: t('grid.done'),
        running: t('grid.running'),
        event: t('eventDetail.kind'),
        untitled: t('live.untitled'),
      },
    }),
    [styles, theme, formats, metrics, t],
  );
}
