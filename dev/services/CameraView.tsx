import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';

import type { CameraViewProps, ImageFile, ScannedCode } from '../../src/services/capture';
import { type CameraScene, createCameraScene } from './cameraScene';
import { writeJpeg } from './canvas';

const SCAN_INTERVAL_MILLISECONDS = 200;

/** Scales to the view's own pixels, because CSS scaling of a canvas aliases small text. */
function drawViewfinder(canvas: HTMLCanvasElement, photo: HTMLCanvasElement): void {
  canvas.width = window.innerWidth * devicePixelRatio;
  canvas.height = (canvas.width * photo.height) / photo.width;
  const context = canvas.getContext('2d');
  if (!context) return;
  context.imageSmoothingQuality = 'high';
  context.drawImage(photo, 0, 0, canvas.width, canvas.height);
}

export function CameraView({
  ref,
  isTorchOn,
  onReady,
  onCodeScanned,
  onError,
}: CameraViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const visibleCodesRef = useRef<ScannedCode[]>([]);
  const [shotCount, setShotCount] = useState(0);
  const scenePromise = useMemo(() => createCameraScene(shotCount), [shotCount]);

  useImperativeHandle(ref, () => ({
    async takePicture(): Promise<ImageFile> {
      const picture = await writeJpeg((await scenePromise).photo);
      setShotCount((count) => count + 1);
      return picture;
    },
  }));

  const reportCodes = useEffectEvent(() => {
    for (const code of visibleCodesRef.current) onCodeScanned(code);
  });
  const showScene = useEffectEvent(({ photo, codes }: CameraScene) => {
    if (!canvasRef.current) return;
    drawViewfinder(canvasRef.current, photo);
    visibleCodesRef.current = codes;
    if (shotCount === 0) onReady();
  });
  const reportFailure = useEffectEvent((error: unknown) => {
    console.error(error);
    onError();
  });

  useEffect(() => {
    scenePromise.then(
      (scene) => showScene(scene),
      (error: unknown) => reportFailure(error),
    );
  }, [scenePromise]);

  useEffect(() => {
    const interval = setInterval(() => reportCodes(), SCAN_INTERVAL_MILLISECONDS);
    return () => clearInterval(interval);
  }, []);

  return (
    <canvas
      ref={canvasRef}
      className="camera-view"
      data-testid="camera-view"
      style={{ filter: `brightness(${isTorchOn ? 1.4 : 0.96})` }}
    />
  );
}
