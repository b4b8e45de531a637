/** Fails if the exported phone bundles hold anything from dev/ or tests/. */
import { globSync, readFileSync } from 'node:fs';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|e2e)\/|^\/?src\/.*\.test\.tsx?$/;

const sourceMapPaths = globSync('output/bundles/**/*.map');
const sources = sourceMapPaths.flatMap<string>(
  (path) => JSON.parse(readFileSync(path, 'utf8')).sources,
);
if (!sources.some((source) => /^\/?src\/root\.tsx$/.test(source))) {
  throw new Error('output/bundles has no source map that lists src/root.tsx.');
}
const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
if (developmentSources.length > 0) {
  throw new Error(`The phone bundles contain development code: ${developmentSources.join(', ')}`);
}
console.log(`${sourceMapPaths.length} phone bundles hold no development code.`);
