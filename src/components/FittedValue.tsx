import { StyleSheet } from 'react-native';

import { getFittingFontSize } from '../utils/textFit';
import { typography, type ColorName } from '../utils/theme';
import { AppText } from './AppText';

type Props = {
  text: string;
  minWidth?: number;
  maxWidth: number;
  maxFontSize?: number;
  color?: ColorName;
  testID?: string;
};

/** A number on one line that shrinks, at any font scale, so that no digit is cut. */
export function FittedValue(props: Props) {
  const {
    text,
    minWidth,
    maxWidth,
    maxFontSize = typography.value.fontSize,
    color,
    testID,
  } = props;
  const fittingFontSize = getFittingFontSize(text, maxWidth);
  const fontSize = Math.min(maxFontSize, fittingFontSize);
  return (
    <AppText
      preset="value"
      color={color}
      testID={testID}
      maxFontSizeMultiplier={fittingFontSize / fontSize}
      style={[styles.value, { minWidth, fontSize }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0, textAlign: 'right' },
});
