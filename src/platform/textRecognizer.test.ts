import { TextRecognition } from '../../modules/text-recognition';
import { textRecognizer } from './textRecognizer';

jest.mock('expo', () => ({ requireNativeModule: () => ({ recognizeText: jest.fn() }) }));

const URI = 'file:///cache/page.jpg';

test('the text has one line for each block', async () => {
  const blocks = [
    { text: 'Rechnung', x: 0.1, y: 0.1, width: 0.2, height: 0.02 },
    { text: 'CHF 84.00', x: 0.7, y: 0.5, width: 0.2, height: 0.02 },
  ];
  TextRecognition.recognizeText.mockResolvedValue(blocks);

  expect(await textRecognizer.recognizeText(URI)).toEqual({ text: 'Rechnung\nCHF 84.00', blocks });
});

test('an engine error rejects instead of reporting a blank page', async () => {
  TextRecognition.recognizeText.mockRejectedValue(new Error('Invalid image'));
  await expect(textRecognizer.recognizeText(URI)).rejects.toThrow('Invalid image');
});
