import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runReactNative } from './runReactNative';

/** Builds the release bundle with the flags of the native builds. `sources` are absolute paths. */
export function buildBundle(
  platform: 'android' | 'ios',
  outputPath: string,
): { bundlePath: string; sources: string[] } {
  const bundlePath = path.join(outputPath, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return { bundlePath, sources };
}
