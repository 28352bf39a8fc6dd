import { globSync, readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

for (const svgPath of globSync('assets/*.svg')) {
  const pngPath = svgPath.replace(/\.svg$/, '.png');
  writeFileSync(pngPath, new Resvg(readFileSync(svgPath)).render().asPng());
}
