import { formatRupiah, type Rupiah } from '../money';
import type { Phrase } from '../text';
import type { WorkerType } from './kinds';

interface Pay {
  workerType: WorkerType;
  payBasis: 'monthly' | 'daily';
  baseSalary: Rupiah;
}

/** No allowance makes up for so little, so a zero is missing or the wage is a day's. Payroll checks the law itself. */
export function salaryWarnings({ workerType, payBasis, baseSalary }: Pay, minimumWage?: Rupiah): Phrase[] {
  const isMonthlyWage = workerType !== 'nonEmployee' && payBasis === 'monthly' && baseSalary > 0;
  if (!isMonthlyWage || !minimumWage || 2 * baseSalary >= minimumWage) return [];
  const minimum = formatRupiah(minimumWage);
  return [
    {
      id: `Gaji pokok sebulan kurang dari separuh upah minimum ${minimum}. Periksa angkanya, dan apakah ini upah harian.`,
      en: `The monthly base salary is under half the minimum wage of ${minimum}. Check the figure, and whether it is a day's wage.`,
    },
  ];
}
