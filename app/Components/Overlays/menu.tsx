import { useOverlay } from '@Hooks/useOverlay';
import { openOverlay } from '@Stores/overlayStore';

import { type Option, OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

function Menu({ title, options }: { title: string; options: Option[] }) {
  const { close } = useOverlay();
  return (
    <Sheet title={title}>
      {options.map((option, index) => (
        <OptionRow
          key={index}
          {...option}
          onPress={() => {
            close();
            option.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

/** A sheet of actions, or of choices of which one holds. It closes on the first tap. */
export const openMenu = (title: string, options: Option[]): void =>
  openOverlay(<Menu title={title} options={options} />);
