/** Maps the name of each npm package in `modulePaths` to its directory. */
export function listBundledPackages(modulePaths: string[]) {
  const directoriesByName = new Map<string, string>()
  for (const modulePath of modulePaths) {
    const match = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(modulePath)
    if (match) directoriesByName.set(match[1], match[0])
  }
  return directoriesByName
}
