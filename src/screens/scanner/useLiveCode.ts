import { useRef, useState } from 'react';

import { parseQrBill } from '../../analysis/qrBill/parseQrBill';
import type { QrBill } from '../../analysis/types';
import { useExpiringState } from '../../components/useExpiringState';
import { supportsQrBills } from '../../domain/countries';
import type { Box } from '../../domain/geometry';
import { useSettings } from '../../hooks/appState';
import type { ScannedCode } from '../../services/capture';
import { useServices } from '../../services/Services';

/** The camera reports no event when a code leaves the view. */
const OUTLINE_TIMEOUT_MILLISECONDS = 1200;
const FOREIGN_CODE_MILLISECONDS = 5000;

interface LiveCode {
  /** The QR-bill that was last in view. */
  qrBill: QrBill | null;
  bounds: Box | null;
  showsForeignCode: boolean;
  /** That of `qrBill`, or else of the last foreign code. */
  payload: string | null;
  handleCode: (code: ScannedCode) => void;
}

export function useLiveCode(): LiveCode {
  const { haptics } = useServices();
  const isEnabled = supportsQrBills(useSettings().country);
  const seenPayloadsRef = useRef(new Set<string>());
  const [qrBill, setQrBill] = useState<QrBill | null>(null);
  const [foreignPayload, setForeignPayload] = useState<string | null>(null);
  const [bounds, setBounds] = useExpiringState<Box | null>(OUTLINE_TIMEOUT_MILLISECONDS);
  const [showsForeignCode, setShowsForeignCode] = useExpiringState<true>(FOREIGN_CODE_MILLISECONDS);

  function handleCode(code: ScannedCode): void {
    if (!isEnabled) return;
    const isNew = !seenPayloadsRef.current.has(code.payload);
    seenPayloadsRef.current.add(code.payload);

    const scannedBill = parseQrBill(code.payload);
    if (scannedBill) {
      setQrBill(scannedBill);
      setBounds(code.bounds);
      if (isNew) haptics.signalSuccess();
    } else if (isNew) {
      setForeignPayload(code.payload);
      setShowsForeignCode(true);
    }
  }

  return {
    qrBill,
    bounds,
    showsForeignCode: showsForeignCode ?? false,
    payload: qrBill?.payload ?? foreignPayload,
    handleCode,
  };
}
