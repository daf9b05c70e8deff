import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import typescript from 'typescript';

/** Maps each subdirectory of `rootDirectory` to the sibling directories that it imports. */
function readDependencies(rootDirectory) {
  const dependenciesByName = new Map();
  for (const filePath of readdirSync(rootDirectory, { recursive: true })) {
    const [name] = filePath.split(sep);
    if (name === filePath || !/\.tsx?$/.test(filePath)) continue;
    const { importedFiles } = typescript.preProcessFile(readFileSync(join(rootDirectory, filePath), 'utf8'));
    const importedNames = importedFiles.map(({ fileName }) => join(dirname(filePath), fileName).split(sep)[0]);
    dependenciesByName.set(name, new Set([...(dependenciesByName.get(name) ?? []), ...importedNames]));
  }
  return dependenciesByName;
}

/** Returns an `import/no-restricted-paths` zone for each import between subdirectories that is part of a cycle. */
export function listDirectoryCycles(rootDirectory) {
  const dependenciesByName = readDependencies(rootDirectory);
  function hasPath(sourceName, targetName) {
    const reachedNames = new Set([sourceName]);
    for (const name of reachedNames) dependenciesByName.get(name)?.forEach((other) => reachedNames.add(other));
    return reachedNames.has(targetName);
  }
  return [...dependenciesByName].flatMap(([name, dependencies]) =>
    [...dependencies]
      .filter((other) => other !== name && hasPath(other, name))
      .map((other) => ({
        target: join(rootDirectory, name),
        from: join(rootDirectory, other),
        message: `Directory cycle: ${other} also depends on ${name}.`,
      })),
  );
}
