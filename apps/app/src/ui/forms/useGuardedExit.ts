import { useOverlays } from '../overlays/Overlays';
import { uiText } from '../text';
import { useBackQuestion, useReloadWarning } from './leaving';

/** Gives `exit` with a question before it while there are changes. A browser's own ways out ask too. */
export function useGuardedExit(isChanged: boolean, exit: () => void): () => Promise<void> {
  const { confirm } = useOverlays();
  const ask = () => confirm({ ...uiText.discard, danger: true });
  useReloadWarning(isChanged);
  useBackQuestion(isChanged, ask);
  return async () => {
    if (!isChanged || (await ask())) exit();
  };
}
