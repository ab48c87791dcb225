import { checkOperations } from './checks';

checkOperations(2);
