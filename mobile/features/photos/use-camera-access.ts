import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { askForCamera, isCameraAllowed, type CameraAccess } from '@/platform/camera-access';

interface CameraAccessState {
  /** Null while the system is asking the user. */
  access: CameraAccess | null;
  askAgain: () => void;
  /** The camera is allowed but would not start. */
  markAbsent: () => void;
}

export function useCameraAccess(): CameraAccessState {
  const [access, setAccess] = useState<CameraAccess | null>(null);
  const markAbsent = useCallback(() => setAccess('absent'), []);
  const askAgain = useCallback(() => void askForCamera().then(setAccess, markAbsent), [markAbsent]);
  useEffect(askAgain, [askAgain]);

  useEffect(() => {
    if (access !== 'denied') return;
    const backFromSettings = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await isCameraAllowed())) setAccess('granted');
    });
    return () => backFromSettings.remove();
  }, [access]);

  return { access, askAgain, markAbsent };
}
