import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_PATH } from '../projectPaths';
import { runReactNative } from './runReactNative';

const MAX_BYTECODE_BYTES = 6_500_000;
const DEVELOPMENT_PATH_PATTERN = /^(dev|scripts|test)\//;
const HERMESC_PATH = path.join(
  ROOT_PATH,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Builds the release bundle with the flags of the native builds. */
export function checkBundle(
  platform: 'android' | 'ios',
  outputPath: string,
): string[] {
  const bundlePath = path.join(outputPath, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputPath, `${platform}.hbc`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const problems = sources
    .map((source) => path.relative(ROOT_PATH, source))
    .filter((source) => DEVELOPMENT_PATH_PATTERN.test(source))
    .map((source) => `the bundle contains ${source}`);

  const byteCount = statSync(bytecodePath).size;
  console.log(`     ${platform} bytecode: ${byteCount} bytes`);
  if (byteCount >= MAX_BYTECODE_BYTES) {
    problems.push(
      `bytecode must be under ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`,
    );
  }
  return problems;
}
