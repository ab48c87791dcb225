export * from './bills';
export * from './journal';
