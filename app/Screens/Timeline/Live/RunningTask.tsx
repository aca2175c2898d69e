import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Dot } from '@Components/Dot';
import { Icon } from '@Components/Icon';
import { CARD_GAP, RADIUS } from '@Constants/Layout';
import { SLOT_MINUTES } from '@Constants/Limits';
import type { Tint } from '@Constants/Theme';
import { useTheme } from '@Contexts/ThemeContext';
import { useProjectTint } from '@Hooks/useData';
import { extendedEstimate } from '@Planning/progress';
import { feel } from '@Services/haptics';
import { extendBlock } from '@Stores/arrangeActions';
import { setTaskDone } from '@Stores/taskActions';
import type { TimedTask } from '@Types/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SplitRow } from './SplitRow';

function RunningControls({ task, tint }: { task: TimedTask; tint: Tint }) {
  const { t } = useTranslation();
  const { id, title } = task;
  return (
    <View style={styles.line}>
      <Touchable
        label={t('live.extend', { title, minutes: SLOT_MINUTES })}
        disabled={extendedEstimate(task) === task.estimateMin}
        onPress={() => {
          feel('tick');
          void extendBlock(id);
        }}
        style={[styles.tile, { backgroundColor: tint.wash }]}
      >
        <AppText size={14} color={tint.text}>
          {`+${SLOT_MINUTES}`}
        </AppText>
      </Touchable>
      <Touchable
        label={t('live.done', { title })}
        onPress={() => {
          feel('bump');
          void setTaskDone(id, true);
        }}
        style={[styles.tile, { backgroundColor: tint.solid }]}
      >
        <Icon name="checkmark" size={26} tone="onFill" />
      </Touchable>
    </View>
  );
}

interface RunningTaskProps {
  task: TimedTask;
  minute: number;
  /** Stands under the title. */
  children?: ReactNode;
}

export function RunningTask({ task, minute, children }: RunningTaskProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tint = useProjectTint(task.projectId);
  const { title, estimateMin: minutes } = task;
  const gone = minute - task.startMin;
  return (
    <View style={styles.task}>
      <SplitRow controls={<RunningControls task={task} tint={tint} />}>
        <View style={styles.words}>
          <View style={styles.line}>
            <Dot color={colors.success} />
            <AppText size={14} numberOfLines={2} style={styles.words}>
              {t('live.inProgress', { title })}
            </AppText>
          </View>
          {children}
        </View>
      </SplitRow>
      <View
        accessible
        role="progressbar"
        aria-label={t('live.progress', { title, gone, minutes })}
        aria-valuemin={0}
        aria-valuemax={minutes}
        aria-valuenow={gone}
        style={[styles.bar, { backgroundColor: colors.track }]}
      >
        <View
          style={[styles.bar, { width: `${(gone / minutes) * 100}%`, backgroundColor: tint.solid }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  task: { gap: 5 },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP - 1 },
  tile: { alignItems: 'center', paddingHorizontal: 6, borderRadius: RADIUS.tile },
  bar: { height: 4, borderRadius: 2 },
});
