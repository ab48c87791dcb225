/** A phone has no title bar to fill. */
export const usePageTitle: (title: string) => void = () => undefined;
