import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '../hooks/useTheme';

type Props = {
  label: string;
  /** The result of `usePresence`. */
  presence: { isMounted: boolean; progress: SharedValue<number> };
  justifyContent: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
};

/** The modal layer of the sheet and the dialog. It confines focus and closes on a back action. */
export function Overlay({ label, presence, justifyContent, onClose, children }: Props) {
  const { colors } = useTheme();
  const { isMounted, progress } = presence;
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  if (!isMounted) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.root, { justifyContent }]}
      >
        {/* The scrim takes touches but no focus; the content has its own button to close. */}
        <Animated.View
          testID="scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, alignItems: 'center' },
});
