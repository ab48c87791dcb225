import { api, useAction, useCompany } from '#data';
import { text } from './text';

/** For oneself this asks to join, and for someone else it assigns. */
export function useJoinProgram(employeeId: string) {
  const isOwn = useCompany().employeeId === employeeId;
  const ask = useAction(api.development.askToJoin, { done: text.asked });
  const assign = useAction(api.development.assignProgram, { done: text.assigned });
  return ({ id: programId, name }: { id: string; name: string }) =>
    isOwn
      ? ask.run({ programId }, { title: text.askToJoinNamed(name), body: text.askEffect, action: text.askToJoin })
      : assign.run(
          { programId, employeeIds: [employeeId] },
          { title: text.assignNamed(name), body: text.assignEffect, action: text.assignAction },
        );
}
