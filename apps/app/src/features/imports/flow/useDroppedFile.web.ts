import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function useDroppedFile(take: ((file: File) => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      const listening = new AbortController();
      function onDrag(event: DragEvent) {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // Or the browser would leave the page to show the file.
        event.preventDefault();
        const file = event.type === 'drop' && event.dataTransfer.files[0];
        if (file) take?.(file);
      }
      for (const type of ['dragover', 'drop'] as const)
        window.addEventListener(type, onDrag, { signal: listening.signal });
      return () => listening.abort();
    }, [take]),
  );
}
