import { api, useRead } from '#data';

export const useReportCount = (managerId: string): number =>
  useRead(api.employees.list, { managerId, status: 'active', limit: 1 }).data?.total ?? 0;
