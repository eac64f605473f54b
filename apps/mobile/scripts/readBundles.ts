import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import type { Bundle } from './bundleProblems';

const filesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ android: filesSchema, ios: filesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** What `expo export --source-maps` left in `folder`. */
export function readBundles(folder: string): Bundle[] {
  const jsonOf = (path: string): unknown => JSON.parse(readFileSync(join(folder, path), 'utf8'));
  const sizeOf = (path: string): number => statSync(join(folder, path)).size;
  const { fileMetadata } = metadataSchema.parse(jsonOf('metadata.json'));
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    modules: sourceMapSchema.parse(jsonOf(`${bundle}.map`)).sources,
    isBytecode: bundle.endsWith('.hbc'),
    codeBytes: sizeOf(bundle),
    assetBytes: assets.reduce((sum, { path }) => sum + sizeOf(path), 0),
  }));
}
