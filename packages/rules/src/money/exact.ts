import { HUNDRED_PERCENT, type BasisPoints, type Rupiah } from './units';

type Operand = Exact | number;

/** A fraction of integers. Floats lose rupiah: `Math.floor(5_000_000 * 0.0024)` is 11,999. */
export class Exact {
  constructor(
    readonly numerator: bigint,
    readonly denominator: bigint,
  ) {}

  plus(operand: Operand): Exact {
    const { numerator, denominator } = exact(operand);
    if (denominator === this.denominator) return new Exact(this.numerator + numerator, denominator);
    return new Exact(this.numerator * denominator + numerator * this.denominator, this.denominator * denominator);
  }

  minus(operand: Operand): Exact {
    return this.plus(exact(operand).times(-1));
  }

  times(operand: Operand): Exact {
    const { numerator, denominator } = exact(operand);
    return new Exact(this.numerator * numerator, this.denominator * denominator);
  }

  dividedBy(operand: Operand): Exact {
    const { numerator, denominator } = exact(operand);
    if (numerator === 0n) throw new RangeError('Division by zero');
    const sign = numerator < 0n ? -1n : 1n;
    return new Exact(this.numerator * denominator * sign, this.denominator * numerator * sign);
  }

  atRate(rate: BasisPoints): Exact {
    return this.times(rate).dividedBy(HUNDRED_PERCENT);
  }

  isBelow(operand: Operand): boolean {
    return this.minus(operand).numerator < 0n;
  }
}

/** Throws on a fraction, so no float can enter a calculation. */
export function exact(value: Operand): Exact {
  return typeof value === 'number' ? new Exact(BigInt(value), 1n) : value;
}

/** Halves go away from zero, so reversing an amount gives its exact opposite. */
export function roundHalfUp({ numerator, denominator }: Exact): Rupiah {
  const half = numerator < 0n ? -denominator : denominator;
  return toRupiah((2n * numerator + half) / (2n * denominator));
}

/** Drops the fraction, or everything below `step`. */
export function roundDown({ numerator, denominator }: Exact, step = 1): Rupiah {
  return toRupiah((numerator / (denominator * BigInt(step))) * BigInt(step));
}

function toRupiah(whole: bigint): Rupiah {
  const amount = Number(whole);
  if (!Number.isSafeInteger(amount)) throw new RangeError('The amount is too large to hold exactly');
  return amount;
}
