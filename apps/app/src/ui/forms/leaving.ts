// A phone has no reload, and its Back button closes the dialog, which asks for itself.

export const useReloadWarning: (isUnsaved: boolean) => void = () => undefined;

export const useBackQuestion: (isUnsaved: boolean, ask: () => Promise<boolean>) => void = () => undefined;
