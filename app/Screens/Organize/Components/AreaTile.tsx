import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import type { Grip } from '@Components/Reorder/grip';
import { useTheme } from '@Contexts/ThemeContext';
import { useWindow } from '@Hooks/useWindow';
import { type Group, initialOf, projectsIn } from '@Planning/groups';
import { useDataStore } from '@Stores/dataStore';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useGroupLink } from '../hooks/useGroupLink';
import { useSheet } from '../styles';
import { GroupMenuButton } from './GroupMenuButton';

export function AreaTile({ area, grip }: { area: Group; grip: Grip }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const { solid, text, card } = useTheme().tint(area.color);
  const discSize = 18 + 26 * useWindow().textScale;
  const count = useDataStore((data) => projectsIn(data.projects, area.id).length);
  const { facts, link } = useGroupLink(
    'areas',
    area,
    count === 0 ? t('organize.noProjects') : t('organize.projectCount', { count }),
  );
  return (
    <View style={[styles.tile, { backgroundColor: card, borderColor: solid }]}>
      <View aria-hidden style={styles.corner}>
        <Svg width={72} height={130}>
          <Circle cx={50} cy={12} r={48} fill={solid} fillOpacity={0.14} />
          <Circle cx={76} cy={80} r={48} fill={solid} fillOpacity={0.12} />
        </Svg>
      </View>
      <View style={[styles.disc, { width: discSize, height: discSize, backgroundColor: text }]}>
        <AppText aria-hidden size={20} weight="semibold" tone="page">
          {initialOf(area.name)}
        </AppText>
      </View>
      <Touchable
        {...link}
        {...grip.actions}
        style={[styles.tileLink, { paddingTop: discSize + 20 }]}
      >
        <AppText size={20}>{area.name}</AppText>
        <AppText size={14} tone="secondary">
          {facts}
        </AppText>
      </Touchable>
      <View style={styles.corner}>
        <GroupMenuButton table="areas" row={area} moves={grip.moves} />
      </View>
    </View>
  );
}
