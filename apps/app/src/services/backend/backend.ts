import type { SessionCarrier } from '@cloud-hr/contract/auth';
import { callServer } from '@cloud-hr/contract/client';
import type { Endpoint, InputOf, OutputOf } from '@cloud-hr/contract/core';
import { serverLink } from './serverLink';

export interface Backend {
  /** Throws a `Refusal` if the answer is no, and any other error if no answer came. */
  call<Op extends Endpoint>(
    op: Op,
    input: InputOf<Op>,
    options?: { companyId?: string; signal?: AbortSignal },
  ): Promise<OutputOf<Op>>;
  sessionIn: SessionCarrier;
  keepToken(token: string | null): Promise<void>;
}

export const httpBackend: Backend = {
  ...serverLink,
  call: async (op, input, options) =>
    callServer(op, input, { ...options, serverUrl: serverLink.url(), token: await serverLink.readToken() }),
};
