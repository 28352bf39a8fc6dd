import { createElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { Box } from '../../src/domain/geometry';
import type { Camera, CameraViewProps, ImageFile } from '../../src/services/capture';
import { type FakePage, writeFakeJpeg } from './fakeFiles';
import type { FakeFileSystem } from './fileSystem';
import { createFakePermission, type FakePermission } from './permission';

const PHOTO_SIZE = { width: 3024, height: 4032 };
const DEFAULT_CODE_BOUNDS: Box = { x: 0.3, y: 0.6, width: 0.2, height: 0.15 };

interface FakeCamera extends Camera, FakePermission {
  /** Sets what the following pictures show. It does not report the page's codes as scanned. */
  setPageInView(page: FakePage): void;
  /** Reports one scan to the mounted view. */
  showCode(payload: string, bounds?: Box | null): void;
  reportError(): void;
  /** What the view's shutter calls. Replace it to make the shutter fail. */
  takePicture(): Promise<ImageFile>;
}

/** The view has the test ID `camera-view` and the prop `isTorchOn`. */
export function createFakeCamera(fileSystem: FakeFileSystem): FakeCamera {
  let pageInView: FakePage = {};
  let mountedProps: CameraViewProps | null = null;

  function getMountedProps(): CameraViewProps {
    if (!mountedProps) throw new Error('CameraView is not mounted');
    return mountedProps;
  }

  function CameraView(props: CameraViewProps) {
    const { ref, isTorchOn, onReady } = props;
    useImperativeHandle(ref, () => ({ takePicture: () => camera.takePicture() }), []);
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    });
    const reportReady = useEffectEvent(onReady);
    useEffect(() => {
      reportReady();
    }, []);
    return createElement('View', { testID: 'camera-view', isTorchOn });
  }

  const camera: FakeCamera = {
    ...createFakePermission(),
    CameraView,

    setPageInView(page) {
      pageInView = page;
    },
    showCode(payload, bounds = DEFAULT_CODE_BOUNDS) {
      getMountedProps().onCodeScanned({ payload, bounds });
    },
    reportError: () => getMountedProps().onError(),
    takePicture: async () => writeFakeJpeg(fileSystem, { ...PHOTO_SIZE, ...pageInView }),
  };
  return camera;
}
