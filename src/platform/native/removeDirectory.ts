import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Removes `path` recursively. Also resolves if it does not exist. */
export async function removeDirectory(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
