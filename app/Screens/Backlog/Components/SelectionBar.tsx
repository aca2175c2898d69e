import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { KeepClear } from '@Components/Toast/KeepClear';
import { useWindow } from '@Hooks/useWindow';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { askToDelete, askToMove, askToPlan, askToTag } from '../selectionActions';
import { useBacklogSheet } from '../styles';
import type { SelectionProps } from './Headers';

const ACTIONS = [
  { id: 'plan', word: 'selection.plan', icon: 'calendar-outline', ask: askToPlan },
  { id: 'move', word: 'selection.move', icon: 'folder-outline', ask: askToMove },
  { id: 'tag', word: 'selection.tag', icon: 'pricetag-outline', ask: askToTag },
  { id: 'delete', word: 'common.delete', icon: 'trash-outline', ask: askToDelete },
] as const;

/** In a window any narrower, for its text size, the actions stand two and two. */
const ONE_ROW_WIDTH = 300;

/** What can be done with the selected tasks. */
export function SelectionBar({ selected, matches }: SelectionProps) {
  const { t } = useTranslation();
  const styles = useBacklogSheet();
  const { width, textScale } = useWindow();
  const roomy = width / textScale >= ONE_ROW_WIDTH;
  const hidden = new Set([...selected, ...matches]).size - matches.length;
  return (
    <View style={styles.bar}>
      <KeepClear />
      {hidden > 0 && (
        <AppText size={12} tone="secondary" style={styles.hiddenNote}>
          {t('selection.hidden', { count: hidden })}
        </AppText>
      )}
      <View style={styles.actions}>
        {ACTIONS.map(({ id, word, icon, ask }) => {
          const tone = id === 'delete' ? 'dangerText' : 'text';
          return (
            <Touchable
              key={id}
              label={t(word)}
              disabled={selected.length === 0}
              testID={`selection-${id}`}
              onPress={() => void ask(selected)}
              style={[styles.action, !roomy && styles.half]}
            >
              <Icon name={icon} size={22} tone={tone} />
              <AppText size={12} tone={tone}>
                {t(word)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
