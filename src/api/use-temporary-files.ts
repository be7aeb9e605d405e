import { useEffect, useState } from 'react';

import { useServices } from './app-provider';
import { deleteUnusedPath } from './storage/data-directory';

/** Returns a function that registers picked files for deletion when the component unmounts. */
export function useTemporaryFiles(): (paths: readonly string[]) => void {
  const { fileSystem } = useServices();
  const [trackedPaths] = useState(() => new Set<string>());
  useEffect(
    () => () => trackedPaths.forEach((path) => deleteUnusedPath(fileSystem, path)),
    [fileSystem, trackedPaths]
  );
  return (paths) => paths.forEach((path) => trackedPaths.add(path));
}
