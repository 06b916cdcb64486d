import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { watchInstallation } from '@/platform/installation';
import { FirstScreen } from './first-screen';

watchInstallation();
registerRootComponent(FirstScreen);
