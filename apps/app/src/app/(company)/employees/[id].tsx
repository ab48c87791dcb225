import { page } from '#features/shell';

export default page(() => import('#screens/employees'), 'EmployeeScreen');
