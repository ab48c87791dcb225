import { useGlobalSearchParams } from 'expo-router';
import { useState } from 'react';

/** Where a link was leading before sign-in or the choice of a company came between. */
export function useNextPath(): string {
  const { next } = useGlobalSearchParams<{ next?: string }>();
  const [path, setPath] = useState('/');
  // Only a path of our own, and it is kept while the user moves between the ways in.
  if (next && next !== path && /^\/[\w-][\w/-]*(\?[\w=&-]*)?$/.test(next)) setPath(next);
  return path;
}
