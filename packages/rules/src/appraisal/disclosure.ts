interface Appraisal {
  employeeId: string;
  raterId: string | null;
  status: 'draft' | 'submitted' | 'finalized';
}

/**
 * Whether a reader who may know of an appraisal may also read its ratings. A draft is its rater's alone, and the
 * employee waits for the final one whatever roles they hold.
 */
export function isDisclosed({ employeeId, raterId, status }: Appraisal, readerId: string | null): boolean {
  if (readerId !== null && readerId === raterId) return true;
  return readerId === employeeId ? status === 'finalized' : status !== 'draft';
}
