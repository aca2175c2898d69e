import { useOverlay } from '@Hooks/useOverlay';
import { askOverlay } from '@Stores/overlayStore';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Controls/Button';
import { Dialog } from '../Overlays/Dialog';
import { DayChooser } from './DayChooser';
import { TimeChooser } from './TimeChooser';
import type { ChooserProps, Pickers } from './types';

interface PickerDialogProps<Value> {
  title: string;
  initial: Value;
  Chooser: ComponentType<ChooserProps<Value>>;
  onPick(value: Value): void;
}

function PickerDialog<Value>({ title, initial, Chooser, onPick }: PickerDialogProps<Value>) {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const [value, setValue] = useState(initial);
  const finish = () => {
    onPick(value);
    close();
  };
  return (
    <Dialog
      title={title}
      buttons={
        <>
          <Button kind="secondary" title={t('common.cancel')} onPress={close} />
          <Button title={t('common.ok')} testID="picker-ok" onPress={finish} />
        </>
      }
    >
      <Chooser value={value} onChange={setValue} />
    </Dialog>
  );
}

const askWith =
  <Value,>(Chooser: ComponentType<ChooserProps<Value>>) =>
  (title: string, initial: Value) =>
    askOverlay<Value>((answer) => (
      <PickerDialog title={title} initial={initial} Chooser={Chooser} onPick={answer} />
    ));

/** On iOS and in a browser, a picker is a view, so it stands in a dialog of ours. */
export const pick: Pickers = { day: askWith(DayChooser), time: askWith(TimeChooser) };
