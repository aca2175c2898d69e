import { useOverlay } from '@Hooks/useOverlay';
import { placesInOrder } from '@Planning/backlog';
import { toggled } from '@Planning/lists';
import { openOverlay } from '@Stores/overlayStore';
import type { Rows, Tag, TaskFilter } from '@Types/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Button } from '../Controls/Button';
import { Dialog } from '../Overlays/Dialog';
import { OptionRow } from '../Overlays/OptionRow';
import { useFiling } from './useFilteredTasks';

/** The parts of a filter that are chosen from a list. */
export const FACETS = ['tagIds', 'projectIds', 'areaIds'] as const;

type Facet = (typeof FACETS)[number];

export function choicesOf(
  facet: Facet,
  filing: Pick<Rows, 'tags' | 'projects' | 'areas'>,
): (Tag & { detail?: string })[] {
  if (facet === 'tagIds') return filing.tags;
  if (facet === 'areaIds') return filing.areas;
  return placesInOrder(filing).flatMap(({ project, area }) =>
    project ? { ...project, detail: area?.name } : [],
  );
}

interface FacetDialogProps {
  facet: Facet;
  filter: TaskFilter;
  onChange(changed: Partial<TaskFilter>): void;
}

function FacetDialog({ facet, filter, onChange }: FacetDialogProps) {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const choices = choicesOf(facet, useFiling());
  const [chosen, setChosen] = useState(filter[facet]);
  const choose = (ids: string[]) => {
    setChosen(ids);
    onChange({ [facet]: ids });
  };
  const clear = () => {
    choose([]);
    close();
  };

  return (
    <Dialog
      title={t(`filters.${facet}.title`)}
      buttons={
        <>
          {choices.length > 0 && (
            <Button kind="secondary" title={t('filters.clear')} onPress={clear} />
          )}
          <Button title={t('common.ok')} testID="filter-ok" onPress={close} />
        </>
      }
    >
      {choices.length === 0 && (
        <AppText tone="secondary" weight="regular">
          {t(`filters.${facet}.none`)}
        </AppText>
      )}
      {choices.map(({ id, name, color, detail }) => (
        <OptionRow
          key={id}
          many
          title={name}
          detail={detail}
          color={color}
          chosen={chosen.includes(id)}
          testID={`filter-choice-${id}`}
          onPress={() => choose(toggled(chosen, id))}
        />
      ))}
    </Dialog>
  );
}

/** Each choice applies at once, to the list behind the dialog. */
export const openFacet = (props: FacetDialogProps): void => openOverlay(<FacetDialog {...props} />);
