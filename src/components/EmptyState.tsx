import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { radii, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Logo } from './Logo';

export function EmptyState({ title, body }: { title: string; body: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors.surface }]}>
        <Logo size={sizes.emptyStateLogo} dialColor="controlPressed" />
      </View>
      <AppText preset="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    // Offsets the title above, so that the content is centered on the screen.
    paddingBottom: sizes.emptyStateLogo,
  },
  badge: { padding: spacing.xl, marginBottom: spacing.md, borderRadius: radii.pill },
  text: { textAlign: 'center' },
});
