import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRelativeTime } from '../hooks/useRelativeTime';
import type { RecentConversion } from '../store/recentsSlice';
import { formatExpression } from '../utils/inputText';
import { formatUnroundedValue, type NumberFormat } from '../utils/numberFormat';
import { strings } from '../utils/strings';
import { radii, sizes, spacing } from '../utils/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { FittedValue } from './FittedValue';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: strings.recents.delete }];

type Props = {
  recent: RecentConversion;
  numberFormat: NumberFormat;
  width: number;
  isFirst: boolean;
  isLast: boolean;
  onRestore: (recent: RecentConversion) => void;
  onDelete: (recent: RecentConversion) => void;
};

export const RecentRow = memo(function RecentRow(props: Props) {
  const { recent, numberFormat, width, isFirst, isLast, onRestore, onDelete } = props;

  const relativeTime = useRelativeTime(recent.createdAt);
  // Releasing a swipe can also fire the row's press.
  const isSwipe = useRef(false);
  const valueText = formatUnroundedValue(recent.inputValue, numberFormat);
  const expressionText = recent.expression && formatExpression(recent.expression, numberFormat);

  return (
    <View style={[styles.clip, isFirst && styles.first, isLast && styles.last]}>
      <SwipeToDelete
        onSwipeStart={() => (isSwipe.current = true)}
        onDelete={() => onDelete(recent)}
      >
        <AppPressable
          label={strings.recents.getRowLabel(
            valueText,
            recent.sourceUnitId,
            expressionText,
            relativeTime,
          )}
          accessibilityHint={strings.recents.restoreHint}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete(recent)}
          pressedBackground="controlBackground"
          onPressIn={() => (isSwipe.current = false)}
          onPress={() => {
            if (!isSwipe.current) {
              onRestore(recent);
            }
          }}
          style={styles.row}
        >
          <View style={styles.conversion}>
            <View style={styles.reading}>
              <FittedValue text={valueText} maxWidth={width - 2 * spacing.lg} />
              <AppText preset="symbol" color="accent">
                {recent.sourceUnitId}
              </AppText>
            </View>
            {expressionText && (
              <AppText preset="caption" color="textSecondary">
                {expressionText}
              </AppText>
            )}
          </View>
          <AppText preset="caption" color="textSecondary">
            {relativeTime}
          </AppText>
        </AppPressable>
      </SwipeToDelete>
      {!isFirst && <Divider />}
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: {
    minHeight: sizes.recentRow,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  conversion: { maxWidth: '100%', gap: spacing.xxs },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
