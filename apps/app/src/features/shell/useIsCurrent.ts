import { usePathname } from 'expo-router';

export function useIsCurrent(href: string): boolean {
  const path = usePathname();
  return path === href || path.startsWith(`${href}/`);
}
