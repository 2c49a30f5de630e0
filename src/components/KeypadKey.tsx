import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import Divide from 'lucide-react-native/icons/divide';
import Equal from 'lucide-react-native/icons/equal';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, type ViewStyle } from 'react-native';

import { isOperator } from '../utils/expression';
import type { Key } from '../utils/keys';
import { strings } from '../utils/strings';
import { MAX_CONTROL_FONT_SCALE, radii, sizes, type ColorName } from '../utils/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

type KeyColors = { background: ColorName; pressed: ColorName; foreground: ColorName };

const ICON_BY_KEY: Partial<Record<Key, LucideIcon>> = {
  '+': Plus,
  '-': Minus,
  '*': X,
  '/': Divide,
  backspace: Delete,
  equals: Equal,
};

function getKeyColors(key: Key): KeyColors {
  if (key === 'equals') {
    return { background: 'primary', pressed: 'primaryPressed', foreground: 'onPrimary' };
  }
  if (key === 'backspace' || key === 'clear') {
    return { background: 'controlBackground', pressed: 'controlPressed', foreground: 'text' };
  }
  if (isOperator(key)) {
    return { background: 'accentBackground', pressed: 'accentPressed', foreground: 'accent' };
  }
  return { background: 'keyBackground', pressed: 'controlPressed', foreground: 'text' };
}

type Props = { keyId: Key; text: string; style: ViewStyle; onPress: (key: Key) => void };

export function KeypadKey({ keyId, text, style, onPress }: Props) {
  const { background, pressed, foreground } = getKeyColors(keyId);
  const icon = ICON_BY_KEY[keyId];
  return (
    <AppPressable
      label={strings.keyNames[keyId] ?? keyId}
      background={background}
      pressedBackground={pressed}
      onPress={() => onPress(keyId)}
      onLongPress={keyId === 'backspace' ? () => onPress('clear') : undefined}
      style={[styles.key, style]}
    >
      {icon ? (
        <Icon icon={icon} color={foreground} size={sizes.keyIcon} />
      ) : (
        <AppText
          preset={keyId === 'clear' ? 'heading' : 'key'}
          color={foreground}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {text}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.key,
  },
});
