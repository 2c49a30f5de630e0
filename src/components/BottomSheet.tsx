import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { usePresence } from '../hooks/usePresence';
import { useTheme } from '../hooks/useTheme';
import { strings } from '../utils/strings';
import { ANIMATION_DURATION_MS, radii, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;

type Props = { title: string; isVisible: boolean; onClose: () => void; children: ReactNode };

export function BottomSheet({ title, isVisible, onClose, children }: Props) {
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const presence = usePresence(isVisible);
  const { progress } = presence;
  const dragDistance = useSharedValue(0);
  const maxHeight = frame.height - insets.top - spacing.xl;
  const width = Math.min(sizes.sheetWidth, frame.width - insets.left - insets.right);

  useEffect(() => {
    if (isVisible) {
      dragDistance.set(0);
    }
  }, [isVisible, dragDistance]);

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: event => {
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: () => {
      if (dragDistance.get() > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        dragDistance.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      }
    },
  });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * maxHeight + dragDistance.get() }],
  }));

  return (
    <Overlay label={title} presence={presence} justifyContent="flex-end" onClose={onClose}>
      <Animated.View
        style={[styles.sheet, { width, maxHeight, backgroundColor: colors.surface }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.grabber, { backgroundColor: colors.controlPressed }]} />
            <View style={styles.header}>
              <AppText preset="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label={strings.close} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="always"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  grabber: {
    ...sizes.grabber,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.sm },
});
