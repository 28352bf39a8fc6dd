import { render, screen } from '@testing-library/react-native';
import { Camera as ExpoCamera } from 'expo-camera';
import { createRef } from 'react';

import { camera } from './camera';

const mockTakePictureAsync = jest.fn();

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePictureAsync }));
      return <View testID="camera" {...props} />;
    },
  };
});

const BOUNDS = { origin: { x: 75, y: 200 }, size: { width: 150, height: 100 } };

async function renderCamera() {
  const props = {
    ref: createRef(),
    onReady: jest.fn(),
    onCodeScanned: jest.fn(),
    onError: jest.fn(),
  };
  await render(<camera.CameraView {...props} isTorchOn />);
  const nativeProps = screen.getByTestId('camera').props;
  nativeProps.onLayout({ nativeEvent: { layout: { width: 300, height: 400 } } });
  return { ...props, nativeProps };
}

async function scanCode(result) {
  const { nativeProps, onCodeScanned } = await renderCamera();
  nativeProps.onBarcodeScanned({ data: 'SPC', bounds: BOUNDS, ...result });
  return onCodeScanned.mock.lastCall[0];
}

test.each([
  ['the raw value on Android', { data: 'SPC', raw: 'SPC\n\n0200' }, 'SPC\n\n0200'],
  ['the data on iOS', { data: 'SPC\n0200' }, 'SPC\n0200'],
  ['the data when Android has no raw value', { data: 'SPC', raw: 'null' }, 'SPC'],
])('the payload is %s', async (_description, result, expectedPayload) => {
  expect((await scanCode(result)).payload).toBe(expectedPayload);
});

test('bounds are fractions of the view', async () => {
  expect((await scanCode({})).bounds).toEqual({ x: 0.25, y: 0.5, width: 0.5, height: 0.25 });
});

test('an empty rectangle means no bounds', async () => {
  const bounds = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } };
  expect((await scanCode({ bounds })).bounds).toBeNull();
});

test('switches the torch on', async () => {
  expect((await renderCamera()).nativeProps.enableTorch).toBe(true);
});

test.each([
  ['onCameraReady', 'onReady'],
  ['onMountError', 'onError'],
])('%s calls %s', async (eventName, callbackName) => {
  const view = await renderCamera();
  view.nativeProps[eventName]();
  expect(view[callbackName]).toHaveBeenCalledTimes(1);
});

test('takePicture returns the file and its size', async () => {
  const expectedFile = { uri: 'file:///cache/Camera/1.jpg', width: 3024, height: 4032 };
  mockTakePictureAsync.mockResolvedValue({ ...expectedFile, format: 'jpg' });
  const { ref } = await renderCamera();

  expect(await ref.current.takePicture()).toEqual(expectedFile);
});

test('takePicture rejects after the view has unmounted', async () => {
  const handle = (await renderCamera()).ref.current;
  await screen.unmount();

  await expect(handle.takePicture()).rejects.toThrow('mounted CameraView');
});

test.each([
  ['getPermission', 'getCameraPermissionsAsync'],
  ['requestPermission', 'requestCameraPermissionsAsync'],
])('%s reports a final refusal as denied', async (functionName, libraryFunctionName) => {
  ExpoCamera[libraryFunctionName].mockResolvedValue({ status: 'denied', canAskAgain: false });
  expect(await camera[functionName]()).toBe('denied');
});
