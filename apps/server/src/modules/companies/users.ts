import { companies } from '@cloud-hr/contract/companies';
import { audit, implement } from '#pipeline';
import { invite } from './invitations';

export const userHandlers = implement(companies, {
  async inviteUser(scope, invitation) {
    await invite(scope, [{ ...invitation, employeeId: null }]);
    audit(scope, { subject: invitation.name });
  },
});
