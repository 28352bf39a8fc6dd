export const SAMPLE_NAMES = ['electricity', 'receipt', 'contract', 'tax', 'letter'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];
