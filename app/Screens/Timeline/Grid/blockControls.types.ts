import type { ViewProps } from 'react-native';

import type { GridBlock, OnBlockAction } from './blocks';
import type { BlockLook } from './useBlockLook';

/** The props by which a block is worked without dragging. */
export type BlockControls = (
  block: GridBlock,
  onAction: OnBlockAction,
  actions: BlockLook['actions'],
) => ViewProps;
