import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { Button } from '@/components/button';
import { Overlays } from '@/components/overlays';
import { EmptyState } from '@/components/states';
import { color } from '@/constants/theme';
import { SignInScreen } from '@/features/account/sign-in-screen';
import { keepAppOnDevice } from '@/platform/installation';
import { reloadPage } from '@/platform/page-exit';
import { useAppSelector } from '@/store/hooks';
import { persistor, selectProfile, store } from '@/store/store';

/** Shows the picture that `public/index.html` starts with. */
function Splash(): null {
  useLayoutEffect(() => {
    const splash = document.getElementById('splash');
    splash?.removeAttribute('hidden');
    return () => splash?.setAttribute('hidden', '');
  }, []);
  return null;
}

function Frame({ children }: { children: ReactNode }): ReactNode {
  return (
    <SafeAreaProvider>
      <View style={styles.frame}>{children}</View>
      <Overlays />
    </SafeAreaProvider>
  );
}

function SignInOrRouter(): ReactNode {
  const isSignedIn = useAppSelector((state) => selectProfile(state) !== null);
  // Once the router is needed it stays, and shows the sign-in itself after a sign-out.
  const [needsRouter, setNeedsRouter] = useState(/\/invite\/?$/.test(location.pathname));
  if (isSignedIn && !needsRouter) setNeedsRouter(true);

  const [loaded, setLoaded] = useState<typeof import('./router') | 'failed'>();
  // Loads while the user types, and tries again when they have signed in.
  useEffect(() => {
    import('./router').then(
      (module) => {
        setLoaded(module);
        keepAppOnDevice();
      },
      () => needsRouter && setLoaded('failed'),
    );
  }, [needsRouter]);

  if (!needsRouter) {
    return (
      <Frame>
        <SignInScreen />
      </Frame>
    );
  }
  if (!loaded) return <Splash />;
  if (loaded !== 'failed') return <loaded.Router />;
  return (
    <Frame>
      <EmptyState
        icon="cloud-offline-outline"
        title="Yardline did not finish loading"
        message="Check your connection. Anything unsent is kept."
      >
        <Button size="small" label="Try again" onPress={reloadPage} />
      </EmptyState>
    </Frame>
  );
}

/**
 * The web app's first script: the store and the sign-in. It has one `import()`, because Expo moves whatever
 * two of them share back into the first download.
 */
export function FirstScreen(): ReactNode {
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor} loading={<Splash />}>
        <SignInOrRouter />
      </PersistGate>
    </Provider>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: color.page } });
