import { useIsFocused } from '@react-navigation/native';
import { announce } from '@Services/announce';
import { createStore } from '@Stores/createStore';
import { topOverlay, useOverlayStore } from '@Stores/overlayStore';
import { use, useEffect } from 'react';

import { OverlayIdContext } from './useOverlay';

type Topic = 'day' | 'capacity';

const known = createStore<Partial<Record<Topic, string>>>(() => ({}));

/** Announces each change of a topic once, from whichever screen or sheet is in front. */
export function useNews(topic: Topic, text: string | null): void {
  const layer = use(OverlayIdContext);
  const onTop = useOverlayStore((state) => (topOverlay(state)?.id ?? 0) === layer);
  const inFront = useIsFocused() && onTop;
  useEffect(() => {
    if (!inFront || text === null) return;
    if (text !== (known.getState()[topic] ?? text)) announce(text);
    known.setState({ [topic]: text });
  }, [topic, text, inFront]);
}
