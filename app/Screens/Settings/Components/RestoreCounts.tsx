import { AppText } from '@Components/AppText';
import { useFormats } from '@Hooks/useFormats';
import { useWindow } from '@Hooks/useWindow';
import type { RestoreOffer } from '@Stores/backupActions';
import type { TableName } from '@Types/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSheet } from '../styles';

const KINDS: TableName[] = ['tasks', 'projects', 'areas', 'tags', 'habits', 'habitChecks'];
const FIGURES_WIDTH = 148;

/** What is stored now, beside what the backup would put in its place. */
export function RestoreCounts({ backup, stored }: RestoreOffer) {
  const { t } = useTranslation();
  const styles = useSheet();
  const { locale } = useFormats();
  const figures = [styles.figures, { width: FIGURES_WIDTH * useWindow().textScale }];
  const lines = KINDS.map((table) => ({
    kind: t(`restore.kinds.${table}`),
    stored: (stored.get(table) ?? 0).toLocaleString(locale),
    restored: backup.data[table].length.toLocaleString(locale),
  }));

  return (
    <View role="list" style={styles.table}>
      <View aria-hidden style={styles.tableRow}>
        <View style={figures}>
          <AppText size={12} tone="secondary" style={styles.figure}>
            {t('restore.onDevice')}
          </AppText>
          <AppText size={12} style={styles.figure}>
            {t('restore.inBackup')}
          </AppText>
        </View>
      </View>
      {lines.map((line) => (
        <View
          key={line.kind}
          accessible
          role="listitem"
          aria-label={t('restore.comparison', line)}
          style={styles.tableRow}
        >
          <AppText style={styles.kind}>{line.kind}</AppText>
          <View style={figures}>
            <AppText tone="secondary" weight="regular" style={styles.figure}>
              {line.stored}
            </AppText>
            <AppText style={styles.figure}>{line.restored}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
