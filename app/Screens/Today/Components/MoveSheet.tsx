import { AppText } from '@Components/AppText';
import { CapacityCard } from '@Components/Capacity/CapacityCard';
import { Button } from '@Components/Controls/Button';
import { Sheet } from '@Components/Overlays/Sheet';
import { SelectableTaskCard } from '@Components/TaskCard/SelectableTaskCard';
import { TaskList } from '@Components/TaskList/TaskList';
import { GUTTER } from '@Constants/Layout';
import { useToday } from '@Hooks/useDay';
import { useFormats } from '@Hooks/useFormats';
import { useWindow } from '@Hooks/useWindow';
import { totalMinutes } from '@Planning/plan';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TaskChoice } from '../hooks/useTaskChoice';

/** In a lower window, or with larger text, the buttons scroll with the list. */
const ROOMY_HEIGHT = 620;

function ChoiceSummary({ choice: { chosen, allChosen, toggleAll } }: { choice: TaskChoice }) {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <AppText size={14} tone="secondary">
        {chosen.length > 0
          ? t('moveSheet.selected', { count: chosen.length, minutes: totalMinutes(chosen) })
          : t('moveSheet.noneSelected')}
      </AppText>
      <Button
        kind="link"
        title={t(allChosen ? 'selection.none' : 'selection.all')}
        testID="toggle-all"
        onPress={toggleAll}
      />
    </View>
  );
}

interface MoveSheetProps {
  title: string;
  day: Day;
  /** The plan of `day` once the chosen tasks have moved. */
  preview: Task[];
  choice: TaskChoice;
  buttons: ReactElement;
}

/** Tasks to choose among, under the capacity that moving them would leave. */
export function MoveSheet({ title, day, preview, choice, buttons }: MoveSheetProps) {
  const date = useFormats().day(day, 'medium', useToday());
  const { height, textScale } = useWindow();
  const roomy = height / textScale >= ROOMY_HEIGHT;
  return (
    <Sheet tall title={title} aside={date}>
      <TaskList
        testID="move-list"
        rows={choice.tasks}
        query={day}
        controls={
          <View style={styles.top}>
            <CapacityCard day={day} plan={preview} testID="move-preview" />
            <ChoiceSummary choice={choice} />
          </View>
        }
        renderRow={(task) => (
          <SelectableTaskCard
            task={task}
            selected={choice.isChosen(task)}
            onToggle={choice.toggle}
            showDay={task.plannedDate !== day}
            showProject
          />
        )}
        empty={null}
        footer={roomy ? null : buttons}
      />
      {roomy && buttons}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: GUTTER },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GUTTER,
    paddingTop: 2,
  },
});
