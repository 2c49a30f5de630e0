import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { sizes, spacing, type ColorName } from '../utils/theme';
import { AppText } from './AppText';

type Props = {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Beside the title, or below it at large font scales. */
  trailing?: ReactNode;
};

export function SettingsRow({ title, titleColor, subtitle, leading, trailing }: Props) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText ? styles.stacked : styles.horizontal]}>
      {leading}
      <View style={[styles.text, !isLargeText && styles.horizontalText]}>
        <AppText preset="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle && (
          <AppText preset="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.settingsRow,
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-start', justifyContent: 'center', paddingVertical: spacing.md },
  text: { maxWidth: '100%', gap: spacing.xxs },
  horizontalText: { flex: 1 },
});
