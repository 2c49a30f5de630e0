import { ScrollView, StyleSheet } from 'react-native';

import { version } from '../../package.json';
import { AppText } from '../components/AppText';
import { Logo } from '../components/Logo';
import { ScreenTitle } from '../components/ScreenTitle';
import { SegmentedControl } from '../components/SegmentedControl';
import { SettingsRow } from '../components/SettingsRow';
import { SettingsSection } from '../components/SettingsSection';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { useContentArea } from '../hooks/useContentArea';
import { selectSettings } from '../store/selectors';
import { settingsChanged } from '../store/settingsSlice';
import { formatValue, NUMBER_FORMATS } from '../utils/numberFormat';
import { strings } from '../utils/strings';
import { sizes, spacing, THEME_SETTINGS } from '../utils/theme';
import type { ScreenProps } from './routes';
import { ScreenToast } from './ScreenToast';
import { DataSection } from './settings/DataSection';
import { PrecisionSection } from './settings/PrecisionSection';

const FORMAT_EXAMPLE_VALUE = 1234.5;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const dispatch = useAppDispatch();
  const { numberFormat, theme } = useAppSelector(selectSettings);
  const { padding } = useContentArea(sizes.readableWidth);

  return (
    <>
      <ScrollView contentContainerStyle={padding}>
        <ScreenTitle>{strings.settings.title}</ScreenTitle>
        <SettingsSection title={strings.settings.numberFormat}>
          <SegmentedControl
            label={strings.settings.numberFormat}
            values={NUMBER_FORMATS}
            titles={strings.settings.numberFormats}
            getSubtitle={value => formatValue(FORMAT_EXAMPLE_VALUE, value, 'auto')}
            selectedValue={numberFormat}
            onSelect={value => dispatch(settingsChanged({ numberFormat: value }))}
          />
        </SettingsSection>
        <PrecisionSection />
        <SettingsSection title={strings.settings.theme}>
          <SegmentedControl
            label={strings.settings.theme}
            values={THEME_SETTINGS}
            titles={strings.settings.themes}
            selectedValue={theme}
            onSelect={value => dispatch(settingsChanged({ theme: value }))}
          />
        </SettingsSection>
        <DataSection onOpenUnits={() => navigation.navigate('Units')} />
        <SettingsSection title={strings.settings.about}>
          <SettingsRow
            title={strings.appName}
            subtitle={strings.settings.tagline}
            leading={<Logo size={sizes.aboutLogo} />}
            trailing={
              <AppText preset="instructions" color="textSecondary" style={styles.version}>
                {version}
              </AppText>
            }
          />
        </SettingsSection>
      </ScrollView>
      <ScreenToast />
    </>
  );
}

const styles = StyleSheet.create({
  version: { marginRight: spacing.sm },
});
