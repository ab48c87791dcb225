import { checkOperations } from './checks';

checkOperations(4);
