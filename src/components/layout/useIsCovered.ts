import { useIsFocused } from '@react-navigation/native';

import { useHasOverlay } from '../overlays/OverlayHost';

/** True while another screen, a sheet or a dialog is above the calling screen. */
export function useIsCovered(): boolean {
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  return !isFocused || hasOverlay;
}
