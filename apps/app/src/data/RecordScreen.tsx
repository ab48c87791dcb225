import type { Access, byId, Endpoint, InputOf, OutputOf } from '@cloud-hr/contract/core';
import type { Wording } from '@cloud-hr/rules/text';
import type { ReactNode } from 'react';
import { Loaded, Screen, useUrlParam } from '#ui';
import { useRead } from './reading';

interface RecordScreenProps<Op extends Endpoint> {
  read: Op;
  title: Wording;
  back: string;
  children(record: OutputOf<Op>): ReactNode;
}

/** Reads the record that the address names, and stands in for its screen until it has loaded. */
export function RecordScreen<Op extends Endpoint<Access, typeof byId>>({
  read,
  children,
  ...screen
}: RecordScreenProps<Op>) {
  const [id] = useUrlParam('id');
  const query = useRead(read, id ? ({ id } as InputOf<Op>) : null);
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen narrow {...screen}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}
