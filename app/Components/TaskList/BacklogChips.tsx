import { CARD_GAP, GUTTER } from '@Constants/Layout';
import { NO_FILTER } from '@Planning/search';
import { filterBacklog, toggleBacklogTag, useBacklogStore } from '@Stores/backlogStore';
import type { TaskFilter } from '@Types/model';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../Controls/Chip';
import { IconButton } from '../Controls/IconButton';
import { openMenu } from '../Overlays/menu';
import { choicesOf, FACETS, openFacet } from './facets';
import { useFiling } from './useFilteredTasks';

const FACET_ICONS = {
  tagIds: 'pricetag-outline',
  projectIds: 'folder-outline',
  areaIds: 'grid-outline',
} as const;

/** "All", the areas and projects that the filter holds, and every tag. */
export function BacklogChips({ filter }: { filter: TaskFilter }) {
  const { t } = useTranslation();
  const filing = useFiling();
  const leadTagIds = useBacklogStore((state) => state.leadTagIds);
  const row = useRef<ScrollView>(null);

  const places = [
    ...filing.areas.filter(({ id }) => filter.areaIds.includes(id)),
    ...filing.projects.filter(({ id }) => filter.projectIds.includes(id)),
  ];
  const tags = [
    ...filing.tags.filter(({ id }) => leadTagIds.includes(id)),
    ...filing.tags.filter(({ id }) => !leadTagIds.includes(id)),
  ];
  const facets = FACETS.filter((facet) => choicesOf(facet, filing).length > 0);

  useEffect(() => {
    row.current?.scrollTo({ x: 0, animated: false });
  }, [leadTagIds, places.length]);

  const openFilters = () =>
    openMenu(
      t('filters.open'),
      facets.map((facet) => ({
        title: t(`filters.${facet}.title`),
        icon: FACET_ICONS[facet],
        testID: `filter-${facet}`,
        onPress: () => openFacet({ facet, filter, onChange: filterBacklog }),
      })),
    );

  if (facets.length === 0) return null;
  return (
    <View style={styles.bar}>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          title={t('common.all')}
          chosen={places.length + filter.tagIds.length === 0}
          onPress={() => filterBacklog({ ...NO_FILTER, search: filter.search })}
        />
        {places.map(({ id, name }) => (
          <Chip
            key={id}
            chosen
            role="button"
            title={name}
            label={t('filters.remove', { name })}
            trailingIcon="close"
            onPress={() =>
              filterBacklog({
                areaIds: filter.areaIds.filter((each) => each !== id),
                projectIds: filter.projectIds.filter((each) => each !== id),
              })
            }
          />
        ))}
        {tags.map(({ id, name, color }) => (
          <Chip
            key={id}
            title={name}
            color={color}
            chosen={filter.tagIds.includes(id)}
            testID={`backlog-tag-${id}`}
            onPress={() => toggleBacklogTag(id)}
          />
        ))}
      </ScrollView>
      <IconButton
        bare
        icon="options-outline"
        label={t('filters.open')}
        testID="backlog-filters"
        onPress={openFilters}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingTop: 4, paddingRight: GUTTER - 8 },
  chips: { gap: CARD_GAP, paddingLeft: GUTTER },
});
