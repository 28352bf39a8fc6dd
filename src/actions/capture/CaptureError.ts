type CaptureErrorCode =
  | 'fileEmpty'
  | 'fileTooLarge'
  | 'fileTypeUnsupported'
  | 'imageUnreadable'
  | 'tooManyFiles'
  | 'tooManyPages';

/** The reason why picked files cannot become pages. Screens translate `code`. */
export class CaptureError extends Error {
  readonly code: CaptureErrorCode;
  readonly fileName: string;

  constructor(code: CaptureErrorCode, fileName: string, options?: ErrorOptions) {
    super(`${code}: ${fileName}`, options);
    this.code = code;
    this.fileName = fileName;
  }
}
