import { Button } from '@Components/Controls/Button';
import { LensDrawing } from '@Components/Drawings/LensDrawing';
import { EmptyState } from '@Components/Layout/EmptyState';
import { Page } from '@Components/Layout/Page';
import { PageHeader } from '@Components/Layout/PageHeader';
import { SearchField } from '@Components/TaskList/SearchField';
import { TaskList } from '@Components/TaskList/TaskList';
import { GUTTER } from '@Constants/Layout';
import { useTheme } from '@Contexts/ThemeContext';
import { type DoneDay, withDoneDays } from '@Planning/backlog';
import { searchTermOf } from '@Planning/search';
import type { Task } from '@Types/model';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { DoneDrawing } from './Components/DoneDrawing';
import { DoneRow } from './Components/DoneRow';
import { useDoneTasks } from './hooks/useDoneTasks';

const renderRow = (row: Task | DoneDay) => <DoneRow row={row} />;

function Loading() {
  const { t } = useTranslation();
  const color = useTheme().colors.actionText;
  return (
    <ActivityIndicator aria-label={t('doneTasks.loading')} color={color} style={styles.loading} />
  );
}

function NoneFound({ search }: { search: string }) {
  const { t } = useTranslation();
  return searchTermOf(search) === '' ? (
    <EmptyState
      drawing={<DoneDrawing />}
      title={t('doneTasks.empty')}
      hint={t('doneTasks.emptyHint')}
    />
  ) : (
    <EmptyState
      drawing={<LensDrawing />}
      title={t('filters.noMatches')}
      hint={t('doneTasks.noMatchesHint')}
    />
  );
}

export function DoneTasks() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { found, failed, readMore, retry } = useDoneTasks(search);
  // After a failed read, the rows in hand may not be what was asked for.
  const rows = useMemo(() => (found && !failed ? withDoneDays(found.tasks) : []), [found, failed]);

  return (
    <Page>
      <PageHeader back title={t('doneTasks.title')} />
      <TaskList
        testID="done-list"
        rows={rows}
        renderRow={renderRow}
        query={search}
        clearance={GUTTER}
        controls={<SearchField testID="done-search" text={search} onChange={setSearch} />}
        onEndReached={failed ? undefined : readMore}
        footer={!failed && (found?.more ?? true) ? <Loading /> : null}
        empty={
          failed ? (
            <EmptyState title={t('doneTasks.failed')} hint={t('doneTasks.failedHint')}>
              <Button shape="pill" title={t('common.retry')} onPress={retry} />
            </EmptyState>
          ) : (
            found && <NoneFound search={found.search} />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ loading: { margin: GUTTER } });
