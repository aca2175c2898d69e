import { AppText } from '@Components/AppText';
import { CapacityCard } from '@Components/Capacity/CapacityCard';
import { CoverButton } from '@Components/Controls/CoverButton';
import { Icon } from '@Components/Icon';
import { RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { useCapacity } from '@Hooks/useCapacity';
import { openOverlay } from '@Stores/overlayStore';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LightenSheet } from './LightenSheet';

/** On an over-full day, the whole card leads to choosing what to move. */
export function DayCapacity({ day, plan }: { day: Day; plan: Task[] }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const remaining = useCapacity(day, plan)?.remaining ?? 0;
  return (
    <CapacityCard day={day} plan={plan} testID="capacity">
      {remaining < 0 && (
        <>
          <View aria-hidden style={styles.invitation}>
            <AppText size={14} tone="ink" style={styles.words}>
              {t('moveSheet.choose')}
            </AppText>
            <Icon name="chevron-forward" size={16} tone="ink" />
          </View>
          <CoverButton
            label={t('moveSheet.choose')}
            testID="lighten-day"
            onPress={() => openOverlay(<LightenSheet day={day} />)}
          />
        </>
      )}
    </CapacityCard>
  );
}

const useSheet = themedStyles((colors) => ({
  invitation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    marginTop: 2,
    padding: 8,
    borderRadius: RADIUS.block,
    backgroundColor: colors.warning,
  },
  words: { flexShrink: 1, textAlign: 'center' },
}));
