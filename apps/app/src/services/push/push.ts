import type { OpenedPush } from '@cloud-hr/contract/push';

export interface Push {
  /** Asks for permission the first time. Null if it is refused. */
  obtainToken(): Promise<string | null>;
  /** Also reports the tap that started the app. Returns the way to stop listening. */
  onOpened(listener: (opened: OpenedPush) => void): () => void;
}
