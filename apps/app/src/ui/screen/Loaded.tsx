import type { Wording } from '@cloud-hr/rules/text';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { use, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Stack } from '../layout/Stack';
import { OnCardContext } from '../layout/useCardStyle';
import { commonText, uiText } from '../text';
import { useColors, useSay } from '../theme/Preferences';
import { Empty, EmptyCard, type EmptyProps } from './Empty';

export interface Failure {
  message: Wording;
  /** The server was away or broke, so the same call may work later. */
  isPassing: boolean;
}

export interface Loadable<Data> {
  data: Data | undefined;
  failure?: Failure;
  reload?(): unknown;
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  /** Shown for an empty list. */
  empty?: EmptyProps;
  children(data: Data): ReactNode;
}

export function Loading() {
  return (
    <Stack padding={10}>
      <ActivityIndicator aria-label={useSay()(uiText.loading)} aria-busy size="large" color={useColors().accent} />
    </Stack>
  );
}

/** The loading, empty, error and offline states of everything that is read. */
export function Loaded<Data>({ query: { data, failure, reload }, empty, children }: LoadedProps<Data>) {
  const Message = use(OnCardContext) ? Empty : EmptyCard;
  if (data === undefined && failure) {
    const retry = { label: commonText.retry, onPress: reload };
    return (
      <Message
        icon={failure.isPassing ? CloudOff : CircleAlert}
        tone="warning"
        title={uiText.loadFailed}
        hint={failure.message}
        action={retry}
      />
    );
  }
  if (data === undefined) return <Loading />;
  return empty && Array.isArray(data) && data.length === 0 ? <Message {...empty} /> : children(data);
}
