import { Button } from '@Components/Controls/Button';
import { useEventsOn } from '@Hooks/useDay';
import { fitDay } from '@Stores/arrangeActions';
import { useTranslation } from 'react-i18next';

import type { ArrangeProps } from './types';
import { useSinglePress } from './useSinglePress';

export function FitButton({ day, onArranged }: ArrangeProps) {
  const { t } = useTranslation();
  const events = useEventsOn(day);
  const fit = useSinglePress(() => fitDay(day, onArranged));
  return (
    <Button
      shape="small"
      icon="flash"
      title={t('arrange.fit')}
      testID="fit-gaps"
      disabled={!events}
      onPress={fit}
    />
  );
}
