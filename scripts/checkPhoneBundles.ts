// Reports the size of each Hermes bundle in dist/, and fails if one contains development code.
import { readFileSync, statSync } from 'node:fs';

const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|e2e|scripts)\/|\.test\.tsx?$/;

const metadata: { fileMetadata: Record<string, { bundle: string }> } = JSON.parse(
  readFileSync('dist/metadata.json', 'utf8'),
);

for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8'));
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The source map of ${bundle} does not use paths relative to the project root.`);
  }

  const developmentPaths = sources.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
  if (developmentPaths.length > 0)
    throw new Error(`${bundle} contains ${developmentPaths.join(', ')}.`);

  const sizeMb = statSync(`dist/${bundle}`).size / 1e6;
  console.log(
    `${platform}: ${sizeMb.toFixed(1)} MB, ${sources.length} modules, no development code`,
  );
}
