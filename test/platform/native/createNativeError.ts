/** Builds the error that JavaScript receives for a native `reject(code, …)`. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(`rejected with ${code}`), { code });
}
