import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { IconButton } from '../components/IconButton';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useTheme } from '../hooks/useTheme';
import { toastDismissed } from '../store/toastSlice';
import { strings } from '../utils/strings';
import { sizes, type Theme } from '../utils/theme';
import { ConverterScreen } from './ConverterScreen';
import { RecentsScreen } from './RecentsScreen';
import type { RouteParams } from './routes';
import { SettingsScreen } from './SettingsScreen';
import { UnitsScreen } from './UnitsScreen';

const Stack = createNativeStackNavigator<RouteParams>();

function getNavigationTheme({ isDark, colors }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { accent, background, text } = colors;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: accent, background, card: background, text },
  };
}

export function RootNavigator() {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  return (
    <NavigationContainer
      theme={getNavigationTheme(theme)}
      onStateChange={() => dispatch(toastDismissed())}
    >
      <Stack.Navigator
        screenOptions={({ navigation }) => ({
          // Android's native header has no large title, so each screen draws its own.
          headerTitle: '',
          headerShadowVisible: false,
          headerLeft: () => (
            <IconButton
              icon={ChevronLeft}
              color="accent"
              size={sizes.backIcon}
              label={strings.back}
              onPress={() => navigation.goBack()}
            />
          ),
        })}
      >
        <Stack.Screen
          name="Converter"
          component={ConverterScreen}
          options={{ title: strings.appName, headerShown: false }}
        />
        <Stack.Screen name="Recents" component={RecentsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Units" component={UnitsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
