import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../services/system';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

/** iOS rejects with this code when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  async createPdf(html) {
    // Without textZoom, Android applies the system's font scale to the page.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_IN_POINTS, textZoom: 100 });
    return uri;
  },

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
};
