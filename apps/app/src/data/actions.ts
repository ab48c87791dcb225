import { isRead, type Endpoint, type InputOf, type OutputOf } from '@cloud-hr/contract/core';
import type { Wording } from '@cloud-hr/rules/text';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import { useServices } from '#services';
import { commonText, useOverlays, type Question } from '#ui';
import { failureOf } from './failures';
import { useCall } from './useCall';

export interface Outcome<Op extends Endpoint> {
  /** Shown as a toast on success. */
  done?: Wording;
  onDone?(output: OutputOf<Op>, input: InputOf<Op>): unknown;
  /** Skips the refresh of the screen's reads: for a download, or a save on every keystroke. */
  quiet?: boolean;
}

export function useWrite<Op extends Endpoint>(op: Op, { done, onDone, quiet }: Outcome<Op> = {}) {
  const [call, client, { toast }] = [useCall(), useQueryClient(), useOverlays()];
  return useMutation({
    mutationKey: [op.name],
    mutationFn: (input: InputOf<Op>) => call(op, input),
    async onSuccess(output, input) {
      await onDone?.(output, input);
      if (done) toast({ message: done });
    },
    // A refusal often means that the screen is out of date too.
    onSettled: () => void (quiet || client.invalidateQueries()),
  });
}

/** An operation behind a button. A failure is shown as a toast, with Retry where that can help. */
export function useAction<Op extends Endpoint>(op: Op, outcome?: Outcome<Op>) {
  const { toast, confirm } = useOverlays();
  const write = useWrite(op, outcome);

  /** Give a question for what cannot be undone. */
  async function run(input: InputOf<Op>, question?: Question): Promise<void> {
    if (question && !(await confirm(question))) return;
    await write.mutateAsync(input).catch((error: unknown) => {
      const { message, isPassing } = failureOf(error);
      toast({ tone: 'danger', message, action: isPassing && { label: commonText.retry, onPress: () => run(input) } });
    });
  }

  return { run, busy: write.isPending };
}

/** An operation that gives a file, which is then downloaded or shared. */
export function useDownload<Op extends Endpoint>(op: Op) {
  const { files } = useServices();
  return useAction(op, { quiet: isRead(op), onDone: (file) => files.save(file as File) });
}

/** Gives the action that prints an operation's PDF, on a device that can print. */
export function usePrint<Op extends Endpoint>(op: Op) {
  const { files } = useServices();
  const { run, busy } = useAction(op, { quiet: true, onDone: (file) => files.print?.(file as File) });
  return (input: InputOf<Op>) =>
    files.print !== undefined && { label: commonText.print, icon: Printer, busy, onPress: () => run(input) };
}
