import { area } from '../core';
import { bookOperations } from './books';
import { bpjsOperations } from './bpjs';
import { paymentOperations } from './payments';

export * from './books';
export * from './bpjs';
export * from './payments';

export const closing = area('closing', { ...paymentOperations, ...bpjsOperations, ...bookOperations });
