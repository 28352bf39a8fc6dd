const MAX_PHONE_WIDTH = 500;

export function isWideWindow(): boolean {
  return window === parent && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads the page again in an iframe, where the app measures a window of a phone's size. */
export function showPhoneFrame(): void {
  const template = document.getElementById('frame-template') as HTMLTemplateElement;
  document.body.replaceChildren(template.content);
}

/** The element beside the phone frame, or null when the app fills the window. */
export function findControlsElement(): HTMLElement | null {
  return parent.document.getElementById('controls');
}
