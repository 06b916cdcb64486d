import { LIMITS } from '@yardline/domain/limits';
import type { CameraAccess } from './camera-access';

const POLL_MS = 30;
const LONGEST_WAIT_MS = 10_000;
const SHARP = { width: { ideal: LIMITS.photoEdge }, height: { ideal: LIMITS.photoEdge * 0.75 } };

// expo-camera reports a missing camera as a refusal, and the two need different help.
export async function askForCamera(): Promise<CameraAccess> {
  try {
    if (!(await isCameraAllowed())) {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach((track) => track.stop());
    }
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'absent';
  }
}

/** A browser names its cameras only to a page that may use them. */
export async function isCameraAllowed(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({ kind, label }) => kind === 'videoinput' && label !== '');
}

export async function openCameraSettings(): Promise<string | null> {
  return 'A page cannot open the browser’s settings. Tap the icon beside the address, allow the camera, then try again.';
}

/** Gives up after a while: a picture that is tried too early fails with a message of its own. */
async function until(isSo: () => boolean): Promise<void> {
  const deadline = Date.now() + LONGEST_WAIT_MS;
  while (!isSo() && Date.now() < deadline) await new Promise((resolve) => setTimeout(resolve, POLL_MS));
}

/** expo-camera says "ready" before the first frame, and leaves the stream at 640 pixels: too few for a scratch. */
export async function previewReady(): Promise<void> {
  const video = document.querySelector('video');
  if (!video) return;
  const isPlaying = (): boolean => video.readyState === video.HAVE_ENOUGH_DATA;
  await until(isPlaying);
  const track = (video.srcObject as MediaStream | null)?.getVideoTracks()[0];
  if (!track) return;
  await track.applyConstraints(SHARP).catch(() => undefined);
  const { width = 0, height = 0 } = track.getSettings();
  await until(() => isPlaying() && video.videoWidth * video.videoHeight >= width * height);
}
