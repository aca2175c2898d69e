import { DaySwipe } from '@Components/Day/DaySwipe';
import { useSettings } from '@Hooks/useData';
import { isInProgress, isOpen } from '@Planning/plan';
import { useDayStore } from '@Stores/dayStore';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useShallow } from 'zustand/shallow';

import type { Drag } from '../Drag/drag';
import { useDragStore } from '../Drag/dragStore';
import type { GridBlock } from '../Grid/blocks';
import { DayGrid } from '../Grid/DayGrid';
import { hourCoveredAt, NowLine } from '../Grid/NowLine';
import { useBlockActions } from '../hooks/useBlockActions';
import { useGlides } from '../hooks/useGlides';
import type { GridScroll } from '../hooks/useGridScroll';
import { layout } from '../styles';
import { EmptyDay } from './EmptyDay';
import { Glides } from './Glides';
import { GridSurface } from './GridSurface';
import { openSlotSheet } from './SlotSheet';

interface GridViewportProps {
  day: Day;
  plan: readonly Task[];
  blocks: readonly GridBlock[];
  drag: Drag;
  scroll: GridScroll;
}

/** The grid in its scroll view, which stays mounted from day to day and so keeps its position. */
export function GridViewport({ day, plan, blocks, drag, scroll }: GridViewportProps) {
  const { t } = useTranslation();
  const { metrics } = drag;
  const settings = useSettings();
  const onAction = useBlockActions(day, scroll.keepInView);
  const glides = useGlides(day, blocks, scroll.trayEdge);
  const carriedId = useDragStore((state) => state.carried?.task.id);
  const coveredHour = useDayStore(({ today, minute }) =>
    today === day ? hourCoveredAt(minute) : undefined,
  );
  const runningIds = useDayStore(
    useShallow(({ today, minute }) =>
      plan.filter((task) => today === day && isInProgress(task, minute)).map(({ id }) => id),
    ),
  );

  return (
    <View ref={drag.viewport} collapsable={false} testID="timeline-viewport" style={layout.fill}>
      <DaySwipe name="timeline-swipe">
        <Animated.ScrollView
          ref={drag.scroller}
          role="group"
          aria-label={t('grid.label')}
          tabIndex={0}
          testID="timeline-scroll"
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={1}
          onScroll={scroll.onScroll}
          onLayout={scroll.onLayout}
          contentContainerStyle={layout.scrolled}
        >
          <GridSurface
            drag={drag}
            blocks={blocks}
            onPressBlock={(block) => onAction(block, 'activate')}
            onPressSlot={(minute) => openSlotSheet(day, minute)}
          >
            <DayGrid
              blocks={blocks}
              metrics={metrics}
              hours={settings}
              coveredHour={coveredHour}
              runningIds={runningIds}
              awayIds={glides.map(({ block }) => block.id).concat(carriedId ?? [])}
              onAction={onAction}
            >
              {glides.length > 0 && <Glides glides={glides} metrics={metrics} />}
              <NowLine day={day} metrics={metrics} />
            </DayGrid>
          </GridSurface>
        </Animated.ScrollView>
        {blocks.length === 0 && !carriedId && (
          <EmptyDay metrics={metrics} tasksWait={plan.some(isOpen)} />
        )}
      </DaySwipe>
    </View>
  );
}
