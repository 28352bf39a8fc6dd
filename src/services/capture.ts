import type { ComponentType, Ref } from 'react';

import type { Box, Corners, GrayscaleImage, Size, TextBlock } from '../domain/geometry';
import type { PermissionService } from './system';

/** A new JPEG in the cache directory. The caller moves or deletes it. */
export interface ImageFile extends Size {
  uri: string;
}

/** A copy in the app's sandbox of a file that the user chose. The caller moves or deletes it. */
export interface PickedFile {
  uri: string;
  name: string;
}

export interface ScannedCode {
  payload: string;
  /** Fractions of the camera view, or null when the platform reports no position. */
  bounds: Box | null;
}

export interface CameraHandle {
  takePicture(): Promise<ImageFile>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** `takePicture` is valid from this call on. */
  onReady: () => void;
  /** Called repeatedly while a QR code is in view. */
  onCodeScanned: (code: ScannedCode) => void;
  onError: () => void;
}

export interface Camera extends PermissionService {
  /** Fills its parent, which must be 3:4 because iOS crops the photo to the view. */
  CameraView: ComponentType<CameraViewProps>;
}

/** Cancelling resolves to an empty array or null. */
export interface FilePicker {
  /** PDFs and images from the system's file picker. */
  pickDocuments(): Promise<PickedFile[]>;
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  pickArchive(): Promise<PickedFile | null>;
}

interface JpegOptions {
  /** The longer edge in pixels. A smaller image is not enlarged. */
  maxEdge: number;
  /** From 0 to 1. */
  quality: number;
  /** Clockwise, a multiple of 90. */
  rotationDegrees?: number;
}

export interface ImageProcessor {
  /** Reads JPEG, PNG or HEIC. The result is upright and has no EXIF data. */
  convertToJpeg(uri: string, options: JpegOptions): Promise<ImageFile>;
  /** `uri` is an upright image. The result's longer edge is at most `maxEdge` pixels. */
  readGrayscale(uri: string, maxEdge: number): Promise<GrayscaleImage>;
  /** Maps the quadrilateral `corners` of an upright image onto a rectangle of `outputSize`. */
  correctPerspective(uri: string, corners: Corners, outputSize: Size): Promise<ImageFile>;
}

type PdfInfo =
  { status: 'readable'; pageCount: number } | { status: 'locked' } | { status: 'unreadable' };

export interface PdfRenderer {
  inspectPdf(uri: string): Promise<PdfInfo>;
  /** Renders on white, with a longer edge of `longEdge` pixels. */
  renderPage(uri: string, pageIndex: number, longEdge: number): Promise<ImageFile>;
  /** The page's text layer. Empty when the page has none or the platform cannot read it. */
  extractText(uri: string, pageIndex: number): Promise<TextBlock[]>;
}

export interface QrDecoder {
  /** One payload for each QR code in an upright image, from top to bottom. */
  decodeQrCodes(uri: string): Promise<string[]>;
}

interface RecognizedText {
  text: string;
  blocks: TextBlock[];
}

export interface TextRecognizer {
  /** `uri` is an upright image. */
  recognizeText(uri: string): Promise<RecognizedText>;
}

/** Files that another app hands over through "Open with" or Share. */
export interface IncomingFiles {
  /**
   * Also delivers, once, the files that launched the app. Calls `onError` when a file cannot be
   * copied. Returns the function that unsubscribes.
   */
  subscribe(onFiles: (files: PickedFile[]) => void, onError: (error: unknown) => void): () => void;
}
