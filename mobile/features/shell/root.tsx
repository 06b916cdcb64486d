import { DarkTheme, ThemeProvider, type Theme } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { Overlays } from '@/components/overlays';
import { color } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import { persistor, selectProfile, selectServerUrl, store } from '@/store/store';
import { watchDevice } from '@/store/watch';
import { BackgroundTasks } from './background-tasks';
import { LinkAfterSignIn } from './link-after-sign-in';
import { STACK_OPTIONS } from './stack-options';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: color.accent,
    background: color.page,
    card: color.card,
    text: color.text,
    border: color.rule,
    notification: color.accent,
  },
};

function Routes(): ReactNode {
  const userId = useAppSelector((state) => selectProfile(state)?.id);
  const serverUrl = useAppSelector(selectServerUrl);
  useEffect(() => (serverUrl ? watchDevice(serverUrl) : undefined), [serverUrl]);
  return (
    <>
      <Stack screenOptions={{ ...STACK_OPTIONS, title: 'Yardline' }}>
        <Stack.Protected guard={userId !== undefined}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(details)" />
        </Stack.Protected>
        <Stack.Protected guard={userId === undefined}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
      <LinkAfterSignIn userId={userId} />
      {userId && <BackgroundTasks key={userId} />}
    </>
  );
}

export function Root(): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <ThemeProvider value={NAVIGATION_THEME}>
            <StatusBar style="light" />
            <Routes />
            <Overlays />
          </ThemeProvider>
        </PersistGate>
      </Provider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: color.page } });
