import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Card } from './Card';

export function SettingsSection({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      {title && (
        <AppText preset="sectionTitle" color="textSecondary" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.lg },
  title: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
