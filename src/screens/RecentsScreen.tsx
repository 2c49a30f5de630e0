import { useCallback, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { EmptyState } from '../components/EmptyState';
import { RecentRow } from '../components/RecentRow';
import { ScreenTitle } from '../components/ScreenTitle';
import { TextButton } from '../components/TextButton';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { useContentArea } from '../hooks/useContentArea';
import type { RecentConversion } from '../store/recentsSlice';
import { deleteRecent, restoreRecent } from '../store/recentsThunks';
import { selectNumberFormat, selectRecents } from '../store/selectors';
import { strings } from '../utils/strings';
import { ANIMATION_DURATION_MS, MAX_CONTROL_FONT_SCALE, sizes } from '../utils/theme';
import { ClearRecentsDialog } from './ClearRecentsDialog';
import type { ScreenProps } from './routes';
import { ScreenToast } from './ScreenToast';

// Each row mounts its own gesture recognizers; the default of 21 screens would mount all 50.
const RENDERED_SCREEN_COUNT = 5;
const ROW_TRANSITION = LinearTransition.duration(ANIMATION_DURATION_MS);

export function RecentsScreen({ navigation }: ScreenProps<'Recents'>) {
  const dispatch = useAppDispatch();
  const recents = useAppSelector(selectRecents);
  const hasRecents = recents.length > 0;
  const numberFormat = useAppSelector(selectNumberFormat);
  const { width, padding } = useContentArea(sizes.readableWidth);
  const [isConfirming, setIsConfirming] = useState(false);

  useLayoutEffect(() => {
    const renderClearButton = () => (
      <TextButton
        label={strings.recents.clearAll}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        onPress={() => setIsConfirming(true)}
      />
    );
    navigation.setOptions({ headerRight: hasRecents ? renderClearButton : undefined });
  }, [navigation, hasRecents]);

  const handleRestore = useCallback(
    (recent: RecentConversion) => {
      dispatch(restoreRecent(recent));
      navigation.goBack();
    },
    [dispatch, navigation],
  );
  const handleDelete = useCallback(
    (recent: RecentConversion) => dispatch(deleteRecent(recent)),
    [dispatch],
  );

  return (
    <>
      <Animated.FlatList
        data={recents}
        keyExtractor={recent => recent.id}
        windowSize={RENDERED_SCREEN_COUNT}
        itemLayoutAnimation={ROW_TRANSITION}
        contentContainerStyle={[styles.content, padding]}
        ListHeaderComponent={<ScreenTitle>{strings.recents.title}</ScreenTitle>}
        ListEmptyComponent={
          <EmptyState title={strings.recents.emptyTitle} body={strings.recents.emptyBody} />
        }
        renderItem={({ item, index }) => (
          <RecentRow
            recent={item}
            numberFormat={numberFormat}
            width={width}
            isFirst={index === 0}
            isLast={index === recents.length - 1}
            onRestore={handleRestore}
            onDelete={handleDelete}
          />
        )}
      />
      <ScreenToast />
      <ClearRecentsDialog isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
