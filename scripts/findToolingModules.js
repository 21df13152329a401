const TOOLING_MODULE_PATTERN = /^\/?(dev|test|e2e|bench)\//;

/** Returns the sources of `sourceMap` that are development or test code. Metro lists absolute or root-relative paths. */
export function findToolingModules(sourceMap, projectDirectory) {
  return sourceMap.sources.filter((source) => {
    const relativePath = source.startsWith(projectDirectory) ? source.slice(projectDirectory.length) : source;
    return TOOLING_MODULE_PATTERN.test(relativePath.replaceAll('\\', '/'));
  });
}
