import { Chip } from '@Components/Controls/Chip';
import { ChipRow } from '@Components/Forms/ChipRow';
import { ReorderScrollView } from '@Components/Reorder/ReorderScrollView';
import type { GroupTable } from '@Planning/groups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSheet } from '../styles';
import { FirstSteps } from './FirstSteps';
import { GroupSection } from './GroupSection';

const SECTIONS = ['areas', 'projects', 'tags'] as const;

/** With more rows than this, the last section is a long way down. */
const SHORT_LIST = 14;

export function SingleColumn({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const [chosen, choose] = useState<GroupTable | null>(null);
  const long = rowCount > SHORT_LIST;
  const only = long ? chosen : null;
  return (
    <>
      {long && (
        <View style={styles.shortcuts}>
          <ChipRow role="radiogroup" aria-label={t('organize.sections')}>
            {[null, ...SECTIONS].map((table) => (
              <Chip
                key={table ?? ''}
                role="radio"
                title={t(table ? `organize.${table}.title` : 'common.all')}
                chosen={table === only}
                testID={`section-${table ?? 'all'}`}
                onPress={() => choose(table)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <ReorderScrollView key={only} contentContainerStyle={styles.content}>
        {rowCount === 0 && <FirstSteps />}
        {(only ? [only] : SECTIONS).map((table) => (
          <GroupSection key={table} table={table} />
        ))}
      </ReorderScrollView>
    </>
  );
}
