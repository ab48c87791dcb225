import { page } from '#features/shell';

export default page(() => import('#screens/auth'), 'AccountScreen');
