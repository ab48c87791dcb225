export const workerTypes = ['permanent', 'contract', 'nonEmployee'] as const;
export type WorkerType = (typeof workerTypes)[number];

export const sexes = ['male', 'female'] as const;
export type Sex = (typeof sexes)[number];
