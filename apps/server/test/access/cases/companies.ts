import { newAddress } from '../../support';
import { signedIn } from '../world';

export default () => ({
  listRegions: { allowed: signedIn },
  create: { allowed: signedIn, input: { name: 'PT Baru', regionCode: '31', minimumWage: 5_000_000, riskClass: 'low' } },
  inviteUser: { allowed: ['hrAdmin'], input: { address: newAddress(), name: 'Tamu', roles: ['hrAdmin'] } },
});
