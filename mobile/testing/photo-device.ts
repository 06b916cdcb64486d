import { useEffect, useImperativeHandle } from 'react';
import { FakeDisk } from '@/outbox/testing/fake-phone';

/** Where the screens' photos go in tests. Set `isFull` for a full disk. */
export const photoDisk = new FakeDisk();

export const photoFilesModule = {
  photoFiles: photoDisk.files,
  localPhotoUri: async (id) => (photoDisk.photos.has(id) ? `file:///documents/${id}.jpg` : null),
};

export const cameraPermission = { granted: true };

export const cameraModule = {
  Camera: {
    requestCameraPermissionsAsync: async () => cameraPermission,
    getCameraPermissionsAsync: async () => cameraPermission,
  },
  CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///cache/shot.jpg' }) }));
    useEffect(() => onCameraReady(), [onCameraReady]);
    return null;
  },
};
