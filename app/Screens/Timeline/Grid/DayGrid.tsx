import { DAY_MINUTES } from '@Constants/Limits';
import type { WorkingHours } from '@Types/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Block } from './Block';
import type { GridBlock, OnBlockAction } from './blocks';
import type { GridMetrics } from './geometry';
import { Hours } from './Hours';
import { useBlockLook } from './useBlockLook';

interface DayGridProps {
  blocks: readonly GridBlock[];
  metrics: GridMetrics;
  hours: WorkingHours;
  /** The hour whose label is left out, since the now line's lies on it. */
  coveredHour?: number;
  runningIds: readonly string[];
  /** Blocks that are drawn elsewhere while they move. */
  awayIds: readonly string[];
  onAction: OnBlockAction;
  /** Drawn over the blocks. */
  children?: ReactNode;
}

/** A day from 00:00 to 24:00, drawn from its props. Gestures and scrolling belong to its parent. */
export function DayGrid({
  blocks,
  metrics,
  hours,
  coveredHour,
  runningIds,
  awayIds,
  onAction,
  children,
}: DayGridProps) {
  const look = useBlockLook(metrics);
  return (
    <View testID="timeline-grid" style={{ height: DAY_MINUTES * metrics.scale }}>
      <Hours
        dayStartMin={hours.dayStartMin}
        dayEndMin={hours.dayEndMin}
        coveredHour={coveredHour}
        look={look}
      />
      {blocks.map((block) => (
        <Block
          key={block.id}
          block={block}
          look={look}
          running={runningIds.includes(block.id)}
          away={awayIds.includes(block.id)}
          onAction={onAction}
        />
      ))}
      {children}
    </View>
  );
}
