import { execFileSync } from 'node:child_process';
import { ROOT_PATH } from '../projectPaths';

/** Runs the React Native CLI and returns its standard output. Throws if it fails. */
export function runReactNative(args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], {
    cwd: ROOT_PATH,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
