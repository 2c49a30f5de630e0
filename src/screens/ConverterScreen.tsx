import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConverterFrame } from '../components/ConverterFrame';
import { Keypad } from '../components/Keypad';
import { TopBar } from '../components/TopBar';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { useContentArea } from '../hooks/useContentArea';
import { pasteFromClipboard } from '../store/clipboardThunks';
import { pressKey } from '../store/inputThunks';
import { selectNumberFormat, selectVisibleUnitIds } from '../store/selectors';
import { getConverterLayout } from '../utils/converterLayout';
import { SEPARATORS } from '../utils/numberFormat';
import { sizes, spacing } from '../utils/theme';
import { InputField } from './converter/InputField';
import { InputStatus } from './converter/InputStatus';
import { Results } from './converter/Results';
import { SourceUnitPicker } from './converter/SourceUnitPicker';
import type { ScreenProps } from './routes';
import { ScreenToast } from './ScreenToast';

/** Lays out the parts. Each part selects its own state, so a key press does not render this. */
export function ConverterScreen({ navigation }: ScreenProps<'Converter'>) {
  const dispatch = useAppDispatch();
  const numberFormat = useAppSelector(selectNumberFormat);
  const rowCount = useAppSelector(selectVisibleUnitIds).length;

  const { width, padding } = useContentArea(sizes.maxConverterWidth);
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.sm);
  const height = useSafeAreaFrame().height - paddingTop - padding.paddingBottom;
  const layout = getConverterLayout(width, height, rowCount);

  return (
    <View style={[styles.screen, padding, { paddingTop }]}>
      <ConverterFrame
        kind={layout.kind}
        topBar={
          <View>
            <TopBar
              onPaste={() => void dispatch(pasteFromClipboard())}
              onOpenRecents={() => navigation.navigate('Recents')}
              onOpenSettings={() => navigation.navigate('Settings')}
            />
            <ScreenToast isOverTopBar />
          </View>
        }
        unitPicker={<SourceUnitPicker />}
        field={<InputField isLarge={layout.kind === 'tablet'} />}
        status={<InputStatus />}
        results={<Results layout={layout} />}
        keypad={
          <Keypad
            width={layout.columnWidth}
            keyHeight={layout.keyHeight}
            decimalSeparator={SEPARATORS[numberFormat].decimal}
            onPress={key => dispatch(pressKey(key))}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
