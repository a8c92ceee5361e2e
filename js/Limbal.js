import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {CrashScreen} from './Shell/CrashScreen';
import {Navigation} from './Shell/Navigation';
import {Themed} from './Shell/Themed';
import {createApp} from './state/App';
import {AppContext} from './state/Hooks';

// `services` is the app's only way to the device. See docs/services.md.
export function Limbal({services}) {
  const [app] = useState(() => createApp(services));
  useEffect(() => {
    app.start();
    return app.stop;
  }, [app]);

  return (
    <AppContext value={app}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Themed textZoom={services.textZoom}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <Navigation />
            </ErrorBoundary>
          </Themed>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
