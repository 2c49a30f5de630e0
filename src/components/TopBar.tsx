import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';

import { strings } from '../utils/strings';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Logo } from './Logo';

type Props = { onPaste: () => void; onOpenRecents: () => void; onOpenSettings: () => void };

export function TopBar({ onPaste, onOpenRecents, onOpenSettings }: Props) {
  return (
    <View style={styles.bar}>
      <Logo size={sizes.topBarLogo} />
      <AppText
        preset="brand"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.name}
      >
        {strings.appName}
      </AppText>
      <IconButton icon={ClipboardPaste} label={strings.converter.paste} onPress={onPaste} />
      <IconButton icon={History} label={strings.recents.title} onPress={onOpenRecents} />
      <IconButton icon={Settings} label={strings.settings.title} onPress={onOpenSettings} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
  },
  name: { flex: 1, marginLeft: spacing.sm },
});
