import path from 'node:path';

/** Returns the `modulePaths` under `projectRoot`/dev, relative to the root. */
export function findDevModules(
  modulePaths: string[],
  projectRoot: string,
): string[] {
  return modulePaths
    .map(modulePath =>
      path.relative(projectRoot, path.resolve(projectRoot, modulePath)),
    )
    .filter(relativePath => relativePath.startsWith(`dev${path.sep}`));
}
