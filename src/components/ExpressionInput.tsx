import { useState, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { useTextFieldEvents } from '../hooks/useTextFieldEvents';
import { useTheme } from '../hooks/useTheme';
import { strings } from '../utils/strings';
import type { TextEdit, TextRange } from '../utils/textEdit';
import { getFittingFontSize } from '../utils/textFit';
import {
  INPUT_FONT_SIZES,
  LARGE_INPUT_FONT_SIZES,
  MAX_CONTROL_FONT_SCALE,
  sizes,
  spacing,
  typography,
} from '../utils/theme';

type Props = {
  ref: Ref<TextInput>;
  text: string;
  selection: TextRange;
  isLarge: boolean;
  onEdit: (edit: TextEdit) => void;
  onSelect: (selection: TextRange) => void;
  onTouch: () => void;
  onSubmit: () => void;
};

export function ExpressionInput({ ref, isLarge, onTouch, onSubmit, ...field }: Props) {
  const { colors } = useTheme();
  const { handleChangeText, handleSelectionChange } = useTextFieldEvents(field);
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);

  const fittingFontSize = getFittingFontSize(field.text, width - 2 * spacing.xs) / fontScale;
  const fontSizes = isLarge ? LARGE_INPUT_FONT_SIZES : INPUT_FONT_SIZES;
  const fontSize = fontSizes.find(size => size <= fittingFontSize) ?? Math.min(...fontSizes);
  const height = isLarge ? sizes.largeInputField : sizes.inputField;

  return (
    <TextInput
      ref={ref}
      testID="expression-input"
      aria-label={strings.converter.inputLabel}
      value={field.text}
      selection={field.selection}
      placeholder={strings.converter.inputPlaceholder}
      onChangeText={handleChangeText}
      onSelectionChange={handleSelectionChange}
      onPressIn={onTouch}
      onSubmitEditing={onSubmit}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      submitBehavior="submit"
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      disableFullscreenUI
      disableKeyboardShortcuts
      importantForAutofill="no"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      placeholderTextColor={colors.textDimmed}
      // iOS derives the caret and the highlight from this color; Android fills the highlight with it.
      selectionColor={Platform.OS === 'android' ? colors.accentPressed : colors.primary}
      selectionHandleColor={colors.primary}
      cursorColor={colors.primary}
      underlineColorAndroid="transparent"
      style={[styles.input, { height, fontSize, color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.value,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
    textAlign: 'right',
  },
});
