/** Writes the files that the preview fetches at run time. Git ignores them. */
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const outputDirectory = path.join(__dirname, 'public/generated');
const maplibreDirectory = path.join(__dirname, '../../node_modules/maplibre-gl/dist');

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(
  path.join(outputDirectory, 'config.json'),
  JSON.stringify({ apiPort: Number(process.env.PORT ?? 8000) }),
);
// Metro cannot bundle a web worker's entry point.
for (const fileName of ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs']) {
  copyFileSync(path.join(maplibreDirectory, fileName), path.join(outputDirectory, fileName));
}
