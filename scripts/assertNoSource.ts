/** Throws if a production bundle holds a file whose repository path matches `forbiddenPath`. */
export function assertNoSource(bundleName: string, sourcePaths: string[], forbiddenPath: RegExp): void {
  const forbiddenPaths = sourcePaths.filter((path) => forbiddenPath.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${bundleName} bundle must not hold: ${forbiddenPaths.join(', ')}`);
  }
}
