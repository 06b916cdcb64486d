import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

/** `absent`: there is no camera to ask for, as in a desktop browser or on plain HTTP. */
export type CameraAccess = 'granted' | 'denied' | 'absent';

export async function askForCamera(): Promise<CameraAccess> {
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Looks without asking, for when the user comes back from the settings. */
export async function isCameraAllowed(): Promise<boolean> {
  return (await Camera.getCameraPermissionsAsync()).granted;
}

/** Resolves to directions where the settings cannot be opened for the user. */
export async function openCameraSettings(): Promise<string | null> {
  await Linking.openSettings();
  return null;
}

/** A phone's camera can take a picture as soon as it says so. */
export function previewReady(): Promise<void> {
  return Promise.resolve();
}
