import { checkOperations } from './checks';

checkOperations(1);
