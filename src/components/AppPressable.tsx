import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { opacities, sizes, type ColorName } from '../utils/theme';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  /** The accessible name. */
  label: string;
  background?: ColorName;
  /** Without it, a pressed control fades. */
  pressedBackground?: ColorName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A control with an explicit accessible name, a 44-point target, pressed and disabled looks. */
export function AppPressable({ label, background, pressedBackground, style, ...props }: Props) {
  const { colors } = useTheme();
  const pressedStyle = pressedBackground
    ? { backgroundColor: colors[pressedBackground] }
    : styles.faded;
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [
        styles.target,
        background && { backgroundColor: colors[background] },
        style,
        pressed && pressedStyle,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  faded: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
