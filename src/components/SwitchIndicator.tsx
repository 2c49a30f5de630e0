import { StyleSheet } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../hooks/useTheme';
import { ANIMATION_DURATION_MS, radii, sizes, spacing } from '../utils/theme';

const { width: TRACK_WIDTH, height: TRACK_HEIGHT } = sizes.switchTrack;
const THUMB_SIZE = TRACK_HEIGHT - 2 * spacing.xxs;

/**
 * Draws the state of a switch whose touch target and role belong to the enclosing row.
 * A native switch would move before a refused change and then jump back.
 */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { switchTrack, primary, switchThumb } = useTheme().colors;
  const progress = useDerivedValue(() =>
    withTiming(isOn ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  );
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [switchTrack, primary]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * (TRACK_WIDTH - TRACK_HEIGHT) }],
  }));
  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, { backgroundColor: switchThumb }, thumbStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { ...sizes.switchTrack, padding: spacing.xxs, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
