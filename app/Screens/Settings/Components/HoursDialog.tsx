import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { useOverlayGuard } from '@Components/Forms/discardGuard';
import { FieldError } from '@Components/Forms/Field';
import { Dialog } from '@Components/Overlays/Dialog';
import { TimeField } from '@Components/Pickers/PickerField';
import { DAY_MINUTES } from '@Constants/Limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useSettings } from '@Hooks/useData';
import { useOverlay } from '@Hooks/useOverlay';
import { workingHoursRules } from '@Planning/rules';
import { updateSettings } from '@Stores/settingsActions';
import type { WorkingHours } from '@Types/model';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSheet } from '../styles';

export function HoursDialog() {
  const { t } = useTranslation();
  const styles = useSheet();
  const { close } = useOverlay();
  const { dayStartMin, dayEndMin } = useSettings();
  const form = useForm<WorkingHours>({
    resolver: zodResolver(workingHoursRules),
    defaultValues: { dayStartMin, dayEndMin },
  });
  const hours = form.watch();
  const error = form.formState.errors.dayEndMin?.message;
  useOverlayGuard(form.formState.isDirty);

  const change = (field: keyof WorkingHours, minute: number) => {
    form.setValue(field, minute, { shouldDirty: true });
    void form.trigger();
  };
  const save = form.handleSubmit(async (valid) => {
    if (await updateSettings(valid)) close();
  });

  return (
    <Dialog
      title={t('settings.hours.title')}
      buttons={
        <>
          <Button kind="secondary" title={t('common.cancel')} onPress={close} />
          <Button title={t('common.save')} testID="hours-save" onPress={() => save()} />
        </>
      }
    >
      <AppText tone="secondary" weight="regular">
        {t('settings.hours.hint')}
      </AppText>
      <View style={styles.times}>
        <TimeField
          label={t('settings.hours.start')}
          value={hours.dayStartMin}
          style={styles.time}
          testID="hours-start"
          onChange={(minute) => change('dayStartMin', minute)}
        />
        {/* A clock has no 24:00, so an end of 00:00 is the midnight that closes the day. */}
        <TimeField
          label={t('settings.hours.end')}
          value={hours.dayEndMin}
          invalid={error !== undefined}
          style={styles.time}
          testID="hours-end"
          onChange={(minute) => change('dayEndMin', minute || DAY_MINUTES)}
        />
      </View>
      {error !== undefined && <FieldError error={error} />}
      {hours.dayEndMin > hours.dayStartMin && (
        <AppText size={14} tone="secondary">
          {t('settings.hours.length', { minutes: hours.dayEndMin - hours.dayStartMin })}
        </AppText>
      )}
    </Dialog>
  );
}
