import { checkOperations } from './checks';

checkOperations(3);
