import type { Wording } from '@cloud-hr/rules/text';
import { usePathname } from 'expo-router';
import { createContext, use, useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from '../actions/Touchable';
import { Notice } from '../content/Notice';
import { useIsWide } from '../layout/useIsWide';
import { radius, space } from '../theme/tokens';
import { QuestionBox, type OpenQuestion, type Question } from './QuestionBox';

interface Toast {
  message: Wording;
  tone?: 'success' | 'danger';
  action?: Action | false;
}

interface Commands {
  toast(toast: Toast): void;
  confirm(question: Question): Promise<boolean>;
  addHost(id: string): () => void;
}

interface Showing {
  toast?: Toast;
  question?: OpenQuestion;
  topHost?: string;
}

/** Longer where there is a failure to read or a button to reach. */
const lifeOf = ({ tone, action }: Toast) => (tone === 'danger' ? 10_000 : action ? 6000 : 3000);

// Told to close a dialog that still shows a question, iOS closes only the question, and the dialog blocks the app.
const IOS_DISMISSAL_MS = 200;

const CommandsContext = createContext<Commands | null>(null);
const ShowingContext = createContext<Showing>({});

/** A browser's Back can leave the screen that asked a question. */
function NoOnLeaving({ answer }: OpenQuestion) {
  const path = usePathname();
  const [askedAt] = useState(path);
  useEffect(() => {
    if (path !== askedAt) answer(false);
  }, [path, askedAt, answer]);
  return null;
}

export function OverlaysProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast>();
  const [question, setQuestion] = useState<OpenQuestion>();
  const [hosts, setHosts] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), lifeOf(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  const commands = useMemo(
    (): Commands => ({
      toast({ action, ...shown }) {
        function onPress() {
          setToast(undefined);
          return action && action.onPress?.();
        }
        setToast({ ...shown, action: action && { ...action, onPress } });
      },
      confirm: (asked) =>
        new Promise((resolve) => {
          function answer(yes: boolean) {
            setQuestion(undefined);
            if (Platform.OS === 'ios') setTimeout(() => resolve(yes), IOS_DISMISSAL_MS);
            else resolve(yes);
          }
          setQuestion({ ...asked, answer });
        }),
      addHost(id) {
        // "Saved" over a fresh form would seem to be about it.
        setToast((shown) => (shown?.tone === 'danger' ? shown : undefined));
        setHosts((ids) => [...ids, id]);
        return () => setHosts((ids) => ids.filter((other) => other !== id));
      },
    }),
    [],
  );

  return (
    <CommandsContext value={commands}>
      <ShowingContext value={{ toast, question, topHost: hosts.at(-1) }}>
        {children}
        {hosts.length === 0 && <Overlays />}
        {question && <NoOnLeaving {...question} />}
      </ShowingContext>
    </CommandsContext>
  );
}

export function useOverlays(): Commands {
  const commands = use(CommandsContext);
  if (!commands) throw new Error('OverlaysProvider is missing');
  return commands;
}

/** A dialog covers everything outside it, so the topmost one draws the toasts and questions. */
export function OverlayHost() {
  const id = useId();
  const { addHost } = useOverlays();
  useEffect(() => addHost(id), [addHost, id]);
  return use(ShowingContext).topHost === id ? <Overlays /> : null;
}

function Overlays() {
  const { toast, question, topHost } = use(ShowingContext);
  // Clear of a dialog's buttons, and on a phone of the primary action above the tab bar.
  const bottom = useSafeAreaInsets().bottom + space(useIsWide() || topHost ? 22 : 36);
  return (
    <>
      <View
        role="status"
        aria-live="polite"
        pointerEvents={toast?.action ? 'box-none' : 'none'}
        style={{ position: 'absolute', left: space(4), right: space(4), bottom, alignItems: 'center' }}
      >
        {toast && (
          <View
            style={{ width: 420, maxWidth: '100%', borderRadius: radius.control, boxShadow: '0 6px 24px #00000040' }}
          >
            <Notice tone={toast.tone ?? 'success'} action={toast.action}>
              {toast.message}
            </Notice>
          </View>
        )}
      </View>
      {question && <QuestionBox {...question} />}
    </>
  );
}
