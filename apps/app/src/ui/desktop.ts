import type { View } from 'react-native';

// A phone has neither a pointer that hovers nor arrow keys, and moves its own focus.

export const arrowKeys = {};

export const focusFirstField: (within: View | null) => void = () => undefined;

export const startTabbingAt: (view: View | null) => void = () => undefined;

export const useFocusReturn: () => void = () => undefined;

export const showTooltip: (on: View | null, words: string) => void = () => undefined;
