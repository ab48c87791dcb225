/** `KRY-0099` is followed by `KRY-0100`. */
export function nextEmployeeNumber(highest = '0000'): string {
  return highest.replace(/\d+$/, (digits) => String(BigInt(digits) + 1n).padStart(digits.length, '0'));
}
