import { StyleSheet } from 'react-native';

import { spacing } from '../utils/theme';
import { AppText } from './AppText';

export function ScreenTitle({ children }: { children: string }) {
  return (
    <AppText preset="title" role="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: spacing.sm, marginBottom: spacing.md },
});
