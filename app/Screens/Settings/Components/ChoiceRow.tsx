import { openMenu } from '@Components/Overlays/menu';
import { useSettings } from '@Hooks/useData';
import { updateSettings } from '@Stores/settingsActions';
import type { Settings } from '@Types/model';

import { PreferenceRow, type PreferenceRowProps } from './PreferenceRow';

interface ChoiceRowProps<Key extends keyof Settings> extends Pick<
  PreferenceRowProps,
  'icon' | 'title'
> {
  setting: Key;
  choices: Settings[Key][];
  nameOf(choice: Settings[Key]): string;
}

/** A setting that holds one of a few values. */
export function ChoiceRow<Key extends keyof Settings>({
  setting,
  choices,
  nameOf,
  ...row
}: ChoiceRowProps<Key>) {
  const current = useSettings()[setting];
  const choose = () =>
    openMenu(
      row.title,
      choices.map((choice) => ({
        title: nameOf(choice),
        chosen: choice === current,
        testID: `${setting}-${choice}`,
        onPress: () => updateSettings({ [setting]: choice }),
      })),
    );
  return (
    <PreferenceRow
      {...row}
      detail={nameOf(current)}
      testID={`settings-${setting}`}
      onPress={choose}
    />
  );
}
