import { TextRecognition } from '../../modules/text-recognition';
import type { TextRecognizer } from '../services/capture';

export const textRecognizer: TextRecognizer = {
  async recognizeText(uri) {
    const blocks = await TextRecognition.recognizeText(uri);
    return { text: blocks.map((block) => block.text).join('\n'), blocks };
  },
};
