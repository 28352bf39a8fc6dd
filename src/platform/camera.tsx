import {
  type BarcodeBounds,
  type BarcodeScanningResult,
  Camera as ExpoCamera,
  CameraView as ExpoCameraView,
} from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Box, Size } from '../domain/geometry';
import type { Camera, CameraViewProps } from '../services/capture';
import { INTERMEDIATE_JPEG_QUALITY } from './cacheFiles';
import { toPermissionStatus } from './permissionStatus';

/** On Android `data` is ML Kit's display value, which can omit content, and null arrives as text. */
function getPayload({ raw, data }: BarcodeScanningResult): string {
  return raw === 'null' ? data : (raw ?? data);
}

function normalizeBounds({ origin, size }: BarcodeBounds, viewSize: Size | null): Box | null {
  if (viewSize === null || size.width === 0 || size.height === 0) return null;
  return {
    x: origin.x / viewSize.width,
    y: origin.y / viewSize.height,
    width: size.width / viewSize.width,
    height: size.height / viewSize.height,
  };
}

function CameraView({
  ref,
  isTorchOn,
  onReady,
  onCodeScanned,
  onError,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<ExpoCameraView>(null);
  const viewSizeRef = useRef<Size>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync({
        quality: INTERMEDIATE_JPEG_QUALITY,
      });
      if (!picture) throw new Error('takePicture requires a mounted CameraView');
      return { uri: picture.uri, width: picture.width, height: picture.height };
    },
  }));

  return (
    <ExpoCameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      ratio="4:3"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onLayout={(event) => {
        viewSizeRef.current = event.nativeEvent.layout;
      }}
      onBarcodeScanned={(result) =>
        onCodeScanned({
          payload: getPayload(result),
          bounds: normalizeBounds(result.bounds, viewSizeRef.current),
        })
      }
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  CameraView,
  getPermission: async () => toPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync()),
};
