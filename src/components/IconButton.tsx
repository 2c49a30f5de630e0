import { type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '../utils/theme';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';

type Props = ComponentProps<typeof Icon> & {
  label: string;
  disabled?: boolean;
  onPress: () => void;
};

export function IconButton({ label, disabled, onPress, ...iconProps }: Props) {
  return (
    <AppPressable
      label={label}
      disabled={disabled}
      onPress={onPress}
      pressedBackground="controlBackground"
      style={styles.button}
    >
      <Icon {...iconProps} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
