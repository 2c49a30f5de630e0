import { SegmentedControl } from '../../components/SegmentedControl';
import { SettingsRow } from '../../components/SettingsRow';
import { SettingsSection } from '../../components/SettingsSection';
import { Stepper } from '../../components/Stepper';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectPrecision, selectSettings } from '../../store/selectors';
import { settingsChanged } from '../../store/settingsSlice';
import { formatValue, MAX_FIXED_DECIMALS, PRECISION_MODES } from '../../utils/numberFormat';
import { strings } from '../../utils/strings';
import { convertPressure } from '../../utils/units';

export function PrecisionSection() {
  const dispatch = useAppDispatch();
  const { numberFormat, precisionMode, fixedDecimals } = useAppSelector(selectSettings);
  const precision = useAppSelector(selectPrecision);
  const isFixed = precisionMode === 'fixed';
  const exampleValue = formatValue(convertPressure(1, 'bar', 'psi'), numberFormat, precision);

  return (
    <SettingsSection title={strings.settings.precision}>
      <SegmentedControl
        label={strings.settings.precision}
        values={PRECISION_MODES}
        titles={strings.settings.precisionModes}
        selectedValue={precisionMode}
        onSelect={value => dispatch(settingsChanged({ precisionMode: value }))}
      />
      <SettingsRow
        title={isFixed ? strings.settings.decimals : strings.settings.significantDigits}
        subtitle={strings.settings.getExample(exampleValue)}
        trailing={
          isFixed && (
            <Stepper
              value={fixedDecimals}
              min={0}
              max={MAX_FIXED_DECIMALS}
              decrementLabel={strings.settings.fewerDecimals}
              incrementLabel={strings.settings.moreDecimals}
              onChange={value => dispatch(settingsChanged({ fixedDecimals: value }))}
            />
          )
        }
      />
    </SettingsSection>
  );
}
