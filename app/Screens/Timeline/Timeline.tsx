import { Page } from '@Components/Layout/Page';
import { useEventsOn, usePlan, useSelectedDay } from '@Hooks/useDay';
import { useWindow } from '@Hooks/useWindow';
import { NO_EVENTS } from '@Stores/calendarStore';
import { useDataStore } from '@Stores/dataStore';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BacklogPane } from './Components/BacklogPane';
import { openEventDetail } from './Components/EventDetail';
import { GridViewport } from './Components/GridViewport';
import { Tray } from './Components/Tray';
import { useDrag } from './Drag/drag';
import { DragStage } from './Drag/DragStage';
import { heldNow, useDragStore } from './Drag/dragStore';
import { layBlocks } from './Grid/blocks';
import { gridMetrics } from './Grid/geometry';
import { useGridScroll } from './hooks/useGridScroll';
import { TimelineTop } from './Live/TimelineTop';
import { layout } from './styles';

const PANE = { share: 0.35, flatShare: 0.45, least: 320, most: 440 };

/** Widths come from the window and not from a layout pass, so the first draw has its blocks. */
function useColumns() {
  const { width, wide, flat, textScale } = useWindow();
  const { left, right } = useSafeAreaInsets();
  const share = Math.round(width * (flat ? PANE.flatShare : PANE.share));
  const paneWidth = wide || flat ? Math.min(Math.max(share, PANE.least), PANE.most) : 0;
  const gridWidth = width - left - right - paneWidth;
  const metrics = useMemo(() => gridMetrics(gridWidth, textScale), [gridWidth, textScale]);
  return { flat, paneWidth, gridWidth, metrics };
}

export function Timeline() {
  const { flat, paneWidth, gridWidth, metrics } = useColumns();
  const selectedDay = useSelectedDay();
  const day = useDragStore((state) => heldNow(state)?.day ?? selectedDay);
  const plan = usePlan(day);
  const { timed } = useEventsOn(day) ?? NO_EVENTS;
  const projects = useDataStore((data) => data.projects);
  const blocks = useMemo(
    () => layBlocks(plan, timed, projects, metrics),
    [plan, timed, projects, metrics],
  );
  const drag = useDrag(metrics);
  const scroll = useGridScroll(drag);
  const top = (
    <TimelineTop
      day={day}
      width={flat ? paneWidth : gridWidth}
      onOpenEvent={openEventDetail}
      onArranged={scroll.reveal}
    />
  );
  const tray = <Tray day={day} plan={plan} drag={drag} reveal={scroll.reveal} />;

  return (
    <Page tab full>
      <DragStage drag={drag} blocks={blocks}>
        {flat && (
          <View style={{ width: paneWidth }}>
            {top}
            {tray}
          </View>
        )}
        {!flat && paneWidth > 0 && <BacklogPane drag={drag} width={paneWidth} />}
        <View style={layout.fill}>
          {!flat && top}
          <GridViewport day={day} plan={plan} blocks={blocks} drag={drag} scroll={scroll} />
          {!flat && tray}
        </View>
      </DragStage>
    </Page>
  );
}
