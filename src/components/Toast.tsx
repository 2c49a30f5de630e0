import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePresence } from '../hooks/usePresence';
import { useTheme } from '../hooks/useTheme';
import type { ToastContent } from '../store/toastSlice';
import { strings } from '../utils/strings';
import { MAX_CONTROL_FONT_SCALE, radii, shadows, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

type Props = {
  content: ToastContent;
  isVisible: boolean;
  /** Over the top bar the toast has that bar's height and font scale limit. */
  isOverTopBar: boolean;
  onUndo?: () => void;
};

export function Toast({ content, isVisible, isOverTopBar, onUndo }: Props) {
  const { colors } = useTheme();
  const { isMounted, progress } = usePresence(isVisible);
  const entranceOffset = isOverTopBar ? -spacing.sm : spacing.sm;
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * entranceOffset }],
  }));
  if (!isMounted) {
    return null;
  }
  return (
    <Animated.View
      testID="toast"
      style={[
        styles.toast,
        !isOverTopBar && styles.bottomToast,
        onUndo ? styles.interactive : styles.passive,
        { backgroundColor: colors.text },
        entranceStyle,
      ]}
    >
      <Icon
        icon={content.tone === 'error' ? CircleAlert : Check}
        color="background"
        size={sizes.smallIcon}
      />
      <AppText
        preset="message"
        color="background"
        maxFontSizeMultiplier={isOverTopBar ? MAX_CONTROL_FONT_SCALE : undefined}
        style={[styles.message, onUndo && styles.messageBesideAction]}
      >
        {content.message}
      </AppText>
      {onUndo && <TextButton label={strings.recents.undo} color="inverseAccent" onPress={onUndo} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: sizes.sheetWidth,
    alignSelf: 'center',
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
  },
  bottomToast: { minHeight: sizes.largeControl, boxShadow: shadows.raised },
  interactive: { paddingRight: spacing.xs },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.xxs },
  messageBesideAction: { flexGrow: 1 },
});
