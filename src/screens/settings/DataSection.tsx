import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { SettingsRow } from '../../components/SettingsRow';
import { SettingsSection } from '../../components/SettingsSection';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectHasRecents, selectVisibleUnitIds } from '../../store/selectors';
import { strings } from '../../utils/strings';
import { spacing } from '../../utils/theme';
import { UNIT_IDS } from '../../utils/units';
import { ClearRecentsDialog } from '../ClearRecentsDialog';

export function DataSection({ onOpenUnits }: { onOpenUnits: () => void }) {
  const hasRecents = useAppSelector(selectHasRecents);
  const visibleCount = useAppSelector(selectVisibleUnitIds).length;
  const [isConfirming, setIsConfirming] = useState(false);
  const unitSummary = strings.settings.getVisibleUnits(visibleCount, UNIT_IDS.length);

  return (
    <SettingsSection>
      <AppPressable
        label={`${strings.units.title}, ${unitSummary}`}
        pressedBackground="controlBackground"
        onPress={onOpenUnits}
      >
        <SettingsRow
          title={strings.units.title}
          trailing={
            <View style={styles.summary}>
              <AppText color="textSecondary">{unitSummary}</AppText>
              <Icon icon={ChevronRight} />
            </View>
          }
        />
      </AppPressable>
      <View>
        <AppPressable
          label={strings.settings.clearRecents}
          disabled={!hasRecents}
          pressedBackground="controlBackground"
          onPress={() => setIsConfirming(true)}
        >
          <SettingsRow
            title={strings.settings.clearRecents}
            titleColor={hasRecents ? 'danger' : 'text'}
          />
        </AppPressable>
        <Divider />
      </View>
      <ClearRecentsDialog isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
