import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConverterLayout } from '../utils/converterLayout';
import { sizes, spacing } from '../utils/theme';
import { Card } from './Card';

type Props = {
  kind: ConverterLayout['kind'];
  topBar: ReactNode;
  unitPicker: ReactNode;
  field: ReactNode;
  status: ReactNode;
  results: ReactNode;
  keypad: ReactNode;
};

/** Arranges the parts of the Converter for a kind of window. */
export function ConverterFrame({
  kind,
  topBar,
  unitPicker,
  field,
  status,
  results,
  keypad,
}: Props) {
  const input = (
    <>
      <View style={styles.inputRow}>
        {unitPicker}
        {field}
      </View>
      {status}
    </>
  );
  if (kind === 'portrait') {
    return (
      <View style={styles.fill}>
        {topBar}
        {input}
        <View style={styles.portraitResults}>{results}</View>
        {keypad}
      </View>
    );
  }
  if (kind === 'landscape') {
    return (
      <View style={styles.columns}>
        <View style={styles.fill}>{results}</View>
        <View style={styles.fill}>
          {topBar}
          <View style={styles.fill}>{input}</View>
          {keypad}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      {topBar}
      <View style={styles.columns}>
        <View style={styles.fill}>{results}</View>
        <View style={styles.stack}>
          <Card style={styles.display}>
            <View style={styles.displayHeader}>{unitPicker}</View>
            <View style={styles.inputRow}>{field}</View>
            {status}
          </Card>
          {keypad}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { flex: 1, gap: spacing.md },
  columns: { flex: 1, flexDirection: 'row', gap: sizes.columnGap },
  portraitResults: { flex: 1, marginBottom: spacing.md },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  display: { flex: 1, padding: spacing.lg, paddingBottom: spacing.sm },
  displayHeader: { flex: 1, alignItems: 'flex-start' },
});
