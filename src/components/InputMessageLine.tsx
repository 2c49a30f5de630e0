import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { StyleSheet, View } from 'react-native';

import type { InputMessage } from '../store/selectors';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing, type ColorName } from '../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const COLOR_BY_KIND: Record<InputMessage['kind'], ColorName> = {
  hint: 'textSecondary',
  result: 'textSecondary',
  bloodPressure: 'accent',
  error: 'danger',
};

/** The line under the field. It keeps its height without a message, so the rows never move. */
export function InputMessageLine({ message }: { message: InputMessage | null }) {
  const color = COLOR_BY_KIND[message?.kind ?? 'hint'];
  return (
    <View style={styles.line}>
      {message?.kind === 'error' && (
        <Icon icon={CircleAlert} color={color} size={sizes.inlineIcon} />
      )}
      {message?.kind === 'bloodPressure' && (
        <Icon icon={HeartPulse} color={color} size={sizes.inlineIcon} />
      )}
      <AppText
        testID="input-message"
        preset="message"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.text}
      >
        {message?.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    height: sizes.inputMessage,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  text: { flexShrink: 1 },
});
