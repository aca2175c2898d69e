import { IconButton } from '@Components/Controls/IconButton';
import { PageHeader } from '@Components/Layout/PageHeader';
import { pick } from '@Components/Pickers/pick';
import { APP_NAME } from '@Constants/Brand';
import { useWindow } from '@Hooks/useWindow';
import { selectDay, useDayStore } from '@Stores/dayStore';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemeSwitch } from './ThemeSwitch';

const NAME_WIDTH = 124;
const CONTROLS_WIDTH = 150;

export const TodayHeader = memo(function TodayHeader() {
  const { t } = useTranslation();
  const { width, textScale } = useWindow();
  // The name is one word and cannot wrap, so with very large text it gives way to the controls.
  const nameFits = NAME_WIDTH * textScale + CONTROLS_WIDTH <= width;
  const jump = async () => {
    const day = await pick.day(t('day.goTo'), useDayStore.getState().selectedDay);
    if (day) selectDay(day);
  };
  return (
    <PageHeader
      title={nameFits ? APP_NAME : undefined}
      left={
        <IconButton
          icon="calendar-outline"
          label={t('day.goTo')}
          testID="jump-to-date"
          onPress={() => void jump()}
        />
      }
      right={<ThemeSwitch />}
    />
  );
});
