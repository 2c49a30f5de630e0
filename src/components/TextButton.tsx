import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type ColorName } from '../utils/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

type Props = Omit<ComponentProps<typeof AppPressable>, 'children'> & {
  color?: ColorName;
  maxFontSizeMultiplier?: number;
};

export function TextButton({ color = 'accent', maxFontSizeMultiplier, style, ...props }: Props) {
  return (
    <AppPressable {...props} style={[styles.button, style]}>
      <AppText preset="label" color={color} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {props.label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
