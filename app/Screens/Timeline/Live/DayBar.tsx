import { IconButton } from '@Components/Controls/IconButton';
import { DayHeading } from '@Components/Day/DayHeading';
import { CARD_GAP, GUTTER, TARGET } from '@Constants/Layout';
import { stepDay } from '@Stores/dayStore';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SplitRow } from './SplitRow';
import type { ArrangeProps } from './types';
import { useDayMenu } from './useDayMenu';

export function DayBar({ width, ...props }: ArrangeProps & { width: number }) {
  const { t } = useTranslation();
  const openDayMenu = useDayMenu(props);
  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon="chevron-back"
        label={t('live.previousDay')}
        testID="previous-day"
        onPress={() => stepDay(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('live.nextDay')}
        testID="next-day"
        onPress={() => stepDay(1)}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('live.menu')}
        testID="timeline-menu"
        onPress={openDayMenu}
      />
    </View>
  );
  return (
    <SplitRow controls={buttons} style={styles.bar}>
      <DayHeading width={width - 2 * GUTTER - 3 * TARGET} />
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingTop: CARD_GAP, paddingBottom: 10 },
  // An icon button's tile sits 4 inside its target.
  buttons: { flexDirection: 'row', marginHorizontal: -4 },
});
