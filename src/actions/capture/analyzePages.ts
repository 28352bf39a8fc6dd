import { analyzeDocument } from '../../analysis/analyzeDocument';
import { parseQrBill } from '../../analysis/qrBill/parseQrBill';
import type { AnalysisResult, PageContent } from '../../analysis/types';
import { listPages } from '../../domain/attachments';
import type { PickedFile } from '../../services/capture';
import { getToday, type ActionContext } from '../ActionContext';
import { loadSettings } from '../loadSettings';
import type { DraftFile } from './draftFiles';
import { prepareFiles, type PreparedFiles } from './prepareFiles';
import { readPages } from './readPages';

export const ANALYSIS_STEPS = ['preparing', 'decoding', 'recognizing', 'suggesting'] as const;
export type AnalysisStep = (typeof ANALYSIS_STEPS)[number];

export interface AnalysisProgress {
  step: AnalysisStep;
  pageIndex: number;
  /** Empty while they are being prepared. */
  files: DraftFile[];
  hasQrBill: boolean;
}

export interface AnalyzeOptions {
  maxPageCount: number;
  /** The code that the scanner showed. It counts when no page yields a QR-bill. */
  livePayload: string | null;
  /** Stops reading at once. The pages are still prepared, and what was read so far is analyzed. */
  skipSignal: AbortSignal;
  onProgress: (progress: AnalysisProgress) => void;
}

export interface Capture extends PreparedFiles {
  analysis: AnalysisResult;
}

type PartialContent = Partial<PageContent>;

function hasQrBill(contents: readonly PartialContent[]): boolean {
  return contents.some(({ qrPayloads }) =>
    qrPayloads?.some((payload) => parseQrBill(payload) !== null),
  );
}

function waitUntilAborted(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
}

async function readContents(
  context: ActionContext,
  files: DraftFile[],
  { skipSignal, onProgress }: AnalyzeOptions,
): Promise<PartialContent[]> {
  const pages = listPages(files);
  const contents: PartialContent[] = pages.map(({ file: { width, height } }) => ({
    width,
    height,
  }));
  const reading = readPages(context, pages, {
    signal: skipSignal,
    onPageStart: (step, pageIndex) =>
      onProgress({ step, pageIndex, files, hasQrBill: hasQrBill(contents) }),
    onPageContent: (pageIndex, content) => {
      contents[pageIndex] = { ...contents[pageIndex], ...content };
    },
  });
  await Promise.race([reading, waitUntilAborted(skipSignal)]);
  return contents;
}

function completeContents(
  contents: readonly PartialContent[],
  livePayload: string | null,
): PageContent[] {
  const usesLivePayload = livePayload !== null && !hasQrBill(contents);
  return contents.map(({ width, height, blocks = [], qrPayloads = [] }, pageIndex) => ({
    width: width || 1,
    height: height || 1,
    blocks,
    qrPayloads: usesLivePayload && pageIndex === 0 ? [...qrPayloads, livePayload] : qrPayloads,
  }));
}

/** Gives each file the size, codes and text of its own pages. */
function assignContentsToFiles(
  files: DraftFile[],
  contents: readonly PartialContent[],
): DraftFile[] {
  const pages = listPages(files);
  return files.map((file) => {
    const ownContents = contents.filter((_, pageIndex) => pages[pageIndex]?.file === file);
    const isFullyDecoded =
      ownContents.filter(({ qrPayloads }) => qrPayloads).length === file.pageCount;
    return {
      ...file,
      width: ownContents[0]?.width ?? 0,
      height: ownContents[0]?.height ?? 0,
      qrPayloads:
        isFullyDecoded && file.pageCount > 0
          ? ownContents.flatMap(({ qrPayloads = [] }) => qrPayloads)
          : null,
      text: ownContents.flatMap(({ blocks = [] }) => blocks.map(({ text }) => text)).join('\n'),
    };
  });
}

/** Prepares, reads and analyzes picked files. Rejects only when `prepareFiles` refuses them. */
export async function analyzePages(
  context: ActionContext,
  pickedFiles: readonly PickedFile[],
  options: AnalyzeOptions,
): Promise<Capture> {
  const { country } = await loadSettings(context);
  const { files, notices } = await prepareFiles(
    context,
    pickedFiles,
    options.maxPageCount,
    (pageIndex) =>
      options.onProgress({ step: 'preparing', pageIndex, files: [], hasQrBill: false }),
  );
  const contents = await readContents(context, files, options);
  const pages = completeContents(contents, options.livePayload);

  options.onProgress({ step: 'suggesting', pageIndex: 0, files, hasQrBill: hasQrBill(pages) });
  const analysis = analyzeDocument({ country, today: getToday(context), pages });

  const isTextExpected =
    !options.skipSignal.aborted && files.some(({ pageCount }) => pageCount > 0);
  if (analysis.hasUnrecognizedCode) notices.push('codeUnrecognized');
  if (isTextExpected && analysis.text.trim() === '') notices.push('textUnreadable');
  return {
    files: assignContentsToFiles(files, contents),
    notices: [...new Set(notices)],
    analysis,
  };
}
