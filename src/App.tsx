import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ThemeProvider } from './components/ThemeProvider';
import { RootNavigator } from './screens/RootNavigator';
import { createAppStore, type AppStore } from './store/createAppStore';
import type { Services } from './utils/services';

type Props = { services: Services; initialMetrics?: Metrics | null };

export function App({ services, initialMetrics = initialWindowMetrics }: Props) {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    void createAppStore(services).then(setStore);
  }, [services]);

  // Until the stored state is read, the native launch background remains visible.
  if (!store) {
    return null;
  }
  return (
    <Provider store={store}>
      <ThemeProvider appearance={services.appearance}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialMetrics}>
            <RootNavigator />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Provider>
  );
}
