/**
 * Directed rounding, which JavaScript lacks: each `…Down` is at most the true result and each
 * `…Up` at least. A result that is known to be exact is left alone.
 */

const { abs, fround } = Math;
const TINY = Number.MIN_VALUE;
const HUGE = Number.MAX_VALUE;
const INFINITY = Infinity;

/** Just over half an ulp, so that adding it rounds to the next double (Rump et al., BIT 49, 2009). */
const HALF_ULP = 2 ** -53 * (1 + 2 ** -52);

/** At least 4 ulp: twice the error that we assume of `Math.sin`, `cos`, `exp`, `log` and `pow`. */
const LIBRARY_ERROR = 2 ** -50;
const LIBRARY_UNDERFLOW = 4 * TINY;

/** The double below x. A result that overflowed to +∞ was finite, so it gives the largest double. */
export function down(x: number): number {
  if (x <= 0) return x + (x * HALF_ULP - TINY);
  return x === INFINITY ? HUGE : x - (x * HALF_ULP + TINY);
}

export function up(x: number): number {
  if (x >= 0) return x + (x * HALF_ULP + TINY);
  return x < -HUGE ? -HUGE : x - (x * HALF_ULP - TINY);
}

/** A lower bound on the true value of an elementary function for which `Math` returned y. */
export function libraryDown(y: number): number {
  return (
    (y === INFINITY ? HUGE * (1 - LIBRARY_ERROR) : y - abs(y) * LIBRARY_ERROR) - LIBRARY_UNDERFLOW
  );
}

export function libraryUp(y: number): number {
  return -libraryDown(-y);
}

/** Taking the larger term from the rounded sum is exact (Dekker), and shows which way it rounded. */
export function addDown(a: number, b: number): number {
  const sum = a + b;
  return sum - a > b || sum - b > a ? down(sum) : sum;
}

export function addUp(a: number, b: number): number {
  const sum = a + b;
  return sum - a < b || sum - b < a ? up(sum) : sum;
}

const SPLITTER = 2 ** 27 + 1;

/** A 24-bit number times either half of b is exact, barring underflow, so the residue is too. */
function hasNoResidue(short: number, b: number, product: number): boolean {
  const spread = SPLITTER * b;
  const head = spread - (spread - b);
  return short * head - product === short * (head - b) && abs(product) > 1e-250;
}

function isExactProduct(a: number, b: number, product: number): boolean {
  if (fround(a) === a) return hasNoResidue(a, b, product);
  return fround(b) === b && hasNoResidue(b, a, product);
}

/** An infinite end stands for finite values, so 0 × ∞ is 0. */
export function mulDown(a: number, b: number): number {
  const product = a * b;
  if (!product) return a === 0 || b === 0 || a > 0 === b > 0 ? 0 : -TINY;
  return isExactProduct(a, b, product) ? product : down(product);
}

export function mulUp(a: number, b: number): number {
  const product = a * b;
  if (!product) return a === 0 || b === 0 || a > 0 !== b > 0 ? 0 : TINY;
  return isExactProduct(a, b, product) ? product : up(product);
}

/** For b ≠ 0, with a or b finite. */
export function divDown(a: number, b: number): number {
  const quotient = a / b;
  if (quotient === 0) return a === 0 || a > 0 === b > 0 || abs(b) === INFINITY ? 0 : -TINY;
  return quotient * b === a && isExactProduct(quotient, b, a) ? quotient : down(quotient);
}

export function divUp(a: number, b: number): number {
  return 0 - divDown(-a, b);
}
