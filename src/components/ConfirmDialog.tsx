import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { usePresence } from '../hooks/usePresence';
import { useTheme } from '../hooks/useTheme';
import { strings } from '../utils/strings';
import { radii, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { TextButton } from './TextButton';

type Props = {
  isVisible: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before a destructive action. */
export function ConfirmDialog({
  isVisible,
  title,
  body,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props) {
  const { colors } = useTheme();
  const presence = usePresence(isVisible);
  const { progress } = presence;
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.95, 1]) }],
  }));

  return (
    <Overlay label={title} presence={presence} justifyContent="center" onClose={onCancel}>
      <Animated.View style={[styles.dialog, { backgroundColor: colors.surface }, entranceStyle]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText preset="heading" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{body}</AppText>
          <View style={styles.actions}>
            <TextButton
              label={strings.cancel}
              color="text"
              background="controlBackground"
              pressedBackground="controlPressed"
              onPress={onCancel}
              style={styles.action}
            />
            <TextButton
              label={confirmLabel}
              color="onDanger"
              background="danger"
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '85%',
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  action: { flexGrow: 1, minHeight: sizes.largeControl, borderRadius: radii.key },
});
