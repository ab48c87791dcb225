import { authRefusals } from '@cloud-hr/contract/auth';
import { refusals, type Endpoint, type InputOf, type OutputOf } from '@cloud-hr/contract/core';
import { use, useCallback } from 'react';
import { useServices } from '#services';
import { MembershipContext } from './company';
import { useSession } from './Session';

/** Calls the backend in the current company. Screens use the hooks built on this. */
export function useCall() {
  const { backend } = useServices();
  const { noteOutcome, refresh } = useSession();
  const companyId = use(MembershipContext)?.companyId;
  return useCallback(
    async <Op extends Endpoint>(op: Op, input: InputOf<Op>, signal?: AbortSignal): Promise<OutputOf<Op>> => {
      try {
        const output = await backend.call(op, input, { companyId, signal });
        noteOutcome();
        return output;
      } catch (error) {
        if (!signal?.aborted) noteOutcome(error);
        // The user's roles, or the company's rules, may have changed since the account was read.
        if (refusals.forbidden.matches(error) || authRefusals.twoStepRequired.matches(error)) void refresh();
        throw error;
      }
    },
    [backend, companyId, noteOutcome, refresh],
  );
}
