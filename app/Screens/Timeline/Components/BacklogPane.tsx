import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { BacklogList } from '@Components/TaskList/BacklogList';
import { GUTTER } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { useNavigation } from '@react-navigation/native';
import type { Task } from '@Types/model';
import { memo, type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Drag } from '../Drag/drag';
import { Draggable } from '../Drag/Draggable';

/** The backlog beside the grid in a wide window. Its cards can be dragged onto the day. */
export const BacklogPane = memo(function BacklogPane({
  drag,
  width,
}: {
  drag: Drag;
  width: number;
}) {
  const { t } = useTranslation();
  const styles = useSheet();
  const navigation = useNavigation();
  const wrapCard = useCallback(
    (task: Task, card: ReactElement) => (
      <Draggable drag={drag} task={task} from="pane">
        {card}
      </Draggable>
    ),
    [drag],
  );
  return (
    <View testID="timeline-pane" style={[styles.pane, { width }]}>
      <View style={styles.heading}>
        <AppText role="heading" size={24}>
          {t('tabs.backlog')}
        </AppText>
        <Button
          shape="small"
          icon="add"
          title={t('task.new')}
          onPress={() => navigation.navigate('TaskEditor', {})}
        />
      </View>
      <BacklogList wrapCard={wrapCard} />
    </View>
  );
});

const useSheet = themedStyles((colors) => ({
  pane: { borderRightWidth: 1, borderColor: colors.line },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
}));
