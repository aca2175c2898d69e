import { i18n } from '@Locales/i18n';
import type { ReactElement } from 'react';
import type { NativeSyntheticEvent, ViewProps } from 'react-native';

import { IconButton } from '../Controls/IconButton';
import { openMenu } from '../Overlays/menu';
import type { Option } from '../Overlays/OptionRow';

/** The ways to move one item without dragging it. */
export interface Grip {
  /** For the far end of a row, in a list with `handles`. A tap on it offers the moves. */
  handle: ReactElement | null;
  /** For the item's own menu. */
  moves: Option[];
  /** For the item's main control: a screen reader's actions, and the arrow keys. */
  actions: Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>): void;
  };
}

export function gripOf(
  item: { id: string; name: string },
  index: number,
  count: number,
  moveTo: (index: number) => void,
): Grip {
  const steps = (
    [
      { name: 'up', key: 'ArrowUp', icon: 'arrow-up', to: index - 1 },
      { name: 'down', key: 'ArrowDown', icon: 'arrow-down', to: index + 1 },
      { name: 'first', key: 'Home', icon: 'arrow-up-circle-outline', to: 0 },
      { name: 'last', key: 'End', icon: 'arrow-down-circle-outline', to: count - 1 },
    ] as const
  )
    .filter(({ to }) => to !== index && to >= 0 && to < count)
    .map((step) => ({ ...step, label: i18n.t(`reorder.${step.name}`) }));
  const distinct = steps.filter((step) => steps.find(({ to }) => to === step.to) === step);

  const moves = distinct.map(({ label, icon, to }) => ({
    title: label,
    icon,
    onPress: () => moveTo(to),
  }));
  const actions: Grip['actions'] = {
    accessibilityActions: distinct.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction({ nativeEvent }) {
      const step = steps.find(({ name }) => name === nativeEvent.actionName);
      if (step) moveTo(step.to);
    },
    onKeyDown(event) {
      const step = steps.find(({ key }) => key === event.nativeEvent.key);
      if (!step) return;
      event.preventDefault();
      moveTo(step.to);
    },
  };
  const handle = (
    <IconButton
      {...actions}
      bare
      icon="reorder-two-outline"
      tone="secondary"
      label={i18n.t('reorder.handle', { name: item.name })}
      testID={`handle-${item.id}`}
      onPress={() => openMenu(item.name, moves)}
    />
  );
  return { moves, actions, handle: count > 1 ? handle : null };
}
