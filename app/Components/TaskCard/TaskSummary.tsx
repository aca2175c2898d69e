import { useTheme } from '@Contexts/ThemeContext';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Badge } from './Badge';
import type { TaskFacts } from './useTaskFacts';

/** The words of a task's card. */
export function TaskSummary({ facts }: { facts: TaskFacts }) {
  const { colors, tint } = useTheme();
  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        <AppText
          numberOfLines={3}
          tone={facts.done ? 'secondary' : 'text'}
          style={[styles.title, facts.done && styles.struck]}
        >
          {facts.title}
        </AppText>
        {facts.missed !== undefined && (
          <Badge text={facts.missed} color={colors.warningText} ground={colors.warningWash} />
        )}
        {facts.tags.map(({ id, name, color }) => (
          <Badge key={id} text={name} color={tint(color).text} ground={tint(color).wash} />
        ))}
        {facts.moreTags !== undefined && (
          <Badge text={facts.moreTags} color={colors.secondary} ground={colors.page} />
        )}
      </View>
      <View style={styles.line}>
        <AppText size={14} color={facts.tint.text} style={styles.timing}>
          {facts.timing.join(' | ')}
        </AppText>
        {facts.projectName !== undefined && (
          <AppText size={14} tone="secondary" style={styles.project}>
            {facts.projectName}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: 3 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4, rowGap: 3 },
  title: { flexGrow: 1, flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  timing: { flexShrink: 1, marginRight: 4 },
  project: { flexShrink: 1 },
});
