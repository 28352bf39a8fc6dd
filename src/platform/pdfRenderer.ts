import { Platform } from 'react-native';

import { PdfPages } from '../../modules/pdf-pages';
import type { PdfRenderer } from '../services/capture';
import { createCacheUri, INTERMEDIATE_JPEG_QUALITY } from './cacheFiles';

export const pdfRenderer: PdfRenderer = {
  async inspectPdf(uri) {
    const { isLocked, pageCount } = await PdfPages.inspectPdf(uri);
    if (isLocked) return { status: 'locked' };
    return pageCount > 0 ? { status: 'readable', pageCount } : { status: 'unreadable' };
  },

  async renderPage(uri, pageIndex, longEdge) {
    const outputUri = createCacheUri('.jpg');
    const size = await PdfPages.renderPage(
      uri,
      pageIndex,
      longEdge,
      INTERMEDIATE_JPEG_QUALITY,
      outputUri,
    );
    return { uri: outputUri, ...size };
  },

  async extractText(uri, pageIndex) {
    // Android's PdfRenderer has no text before API level 35, and no call that splits it into lines.
    if (Platform.OS === 'android') return [];

    const lines = await PdfPages.extractText(uri, pageIndex);
    return lines
      .map((line) => ({ ...line, text: line.text.trim() }))
      .filter((line) => line.text !== '');
  },
};
