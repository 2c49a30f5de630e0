import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '../hooks/useTheme';
import { strings } from '../utils/strings';
import { MAX_CONTROL_FONT_SCALE, RELEASE_SPRING, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

// The left edge and every rightward drag belong to the iOS back swipe.
const SWIPE_AREA = { left: -sizes.touchTarget };
const UNREACHABLE_DRAG_DISTANCE = 10_000;

function DeleteAction() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.action, { backgroundColor: colors.danger }]}>
      <Icon icon={Trash} color="onDanger" />
      <AppText
        preset="sectionTitle"
        color="onDanger"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {strings.recents.delete}
      </AppText>
    </View>
  );
}

type Props = { onSwipeStart: () => void; onDelete: () => void; children: ReactNode };

export function SwipeToDelete({ onSwipeStart, onDelete, children }: Props) {
  const { colors } = useTheme();
  return (
    <Swipeable
      hitSlop={SWIPE_AREA}
      dragOffsetFromLeft={UNREACHABLE_DRAG_DISTANCE}
      overshootRight={false}
      animationOptions={RELEASE_SPRING}
      renderRightActions={() => <DeleteAction />}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableOpen={onDelete}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: sizes.swipeAction,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
