import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_PATH } from '../projectPaths';
import { buildBundle } from './buildBundle';

const MAX_BYTECODE_BYTES = 6_500_000;
const DEVELOPMENT_PATH_PATTERN = /^(dev|scripts|test)\//;
const HERMESC_PATH = path.join(
  ROOT_PATH,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

export function checkBundle(
  platform: 'android' | 'ios',
  outputPath: string,
): string[] {
  const { bundlePath, sources } = buildBundle(platform, outputPath);
  const bytecodePath = path.join(outputPath, `${platform}.hbc`);
  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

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
