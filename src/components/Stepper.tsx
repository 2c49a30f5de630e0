import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { radii, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  value: number;
  min: number;
  max: number;
  decrementLabel: string;
  incrementLabel: string;
  onChange: (value: number) => void;
};

export function Stepper({ value, min, max, decrementLabel, incrementLabel, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[styles.stepper, { backgroundColor: colors.background }]}>
      <IconButton
        icon={Minus}
        color="accent"
        size={sizes.smallIcon}
        label={decrementLabel}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText preset="brand" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        color="accent"
        size={sizes.smallIcon}
        label={incrementLabel}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  value: { minWidth: spacing.xl + spacing.xs, textAlign: 'center' },
});
