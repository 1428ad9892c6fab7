/**
 * Directed rounding, which JavaScript lacks: each `…Down` is at most the true result and each
 * `…Up` at least. A result that is known to be exact is left alone.
 */

const TINY = Number.MIN_VALUE;
const HUGE = Number.MAX_VALUE;

/** Just over half an ulp, so that adding it rounds to the next double (Rump et al., BIT 49, 2009). */
const ROUNDED = { share: 2 ** -53 * (1 + 2 ** -52), least: TINY, most: HUGE };

/** At least 4 ulp: twice the error that we assume of `Math.sin`, `cos`, `exp`, `log` and `pow`. */
const LIBRARY = { share: 2 ** -50, least: 4 * TINY, most: HUGE * (1 - 2 ** -50) };

/** With s = SPLITTER·a, s − (s − a) is a rounded to 26 bits, and the rest of a has 26 too (Veltkamp). */
const SPLITTER = 2 ** 27 + 1;

type Way = -1 | 1;

/**
 * Moves x one way by a share of its size and a least step. A result that overflowed was finite, and
 * at least `most` in size.
 */
function widening(way: Way, { share, least, most }: typeof ROUNDED): (x: number) => number {
  const [relative, absolute, overflow] = [way * share, way * least, -way * Infinity];
  return (x) => (x === overflow ? -way * most : x + ((x < 0 ? -x : x) * relative + absolute));
}

/** The doubles next to x, or one further close to underflow. */
export const down = widening(-1, ROUNDED);
export const up = widening(1, ROUNDED);

/** Bounds on the true value of an elementary function for which `Math` returned x. */
export const libraryDown = widening(-1, LIBRARY);
export const libraryUp = widening(1, LIBRARY);

/** Taking the larger term from the rounded sum is exact (Dekker), and shows which way it rounded. */
export function addDown(a: number, b: number): number {
  const sum = a + b;
  return sum - a > b || sum - b > a ? down(sum) : sum;
}

export function addUp(a: number, b: number): number {
  const sum = a + b;
  return sum - a < b || sum - b < a ? up(sum) : sum;
}

/**
 * Far from underflow and overflow, products of halves are exact, and so is the error formed from
 * them (Dekker). Elsewhere the product is simply widened, as it is when a factor too large to split
 * makes the error NaN. An infinite end stands for finite values, so 0 × ∞ is 0.
 */
function multiplying(way: Way, widen: typeof up): (a: number, b: number) => number {
  return (a, b) => {
    const product = a * b;
    const size = product < 0 ? -product : product;
    if (size > 1e-250 && size < 1e300) {
      const s = SPLITTER * a;
      const t = SPLITTER * b;
      const headA = s - (s - a);
      const headB = t - (t - b);
      const tailA = a - headA;
      const tailB = b - headB;
      const error = headA * headB - product + headA * tailB + tailA * headB + tailA * tailB;
      return way * error <= 0 ? product : widen(product);
    }
    if (product) return widen(product);
    return a === 0 || b === 0 || way * a > 0 !== b > 0 ? 0 : way * TINY;
  };
}

export const mulDown = multiplying(-1, down);
export const mulUp = multiplying(1, up);

/**
 * For b > 0, with a or b finite. The quotient stands if multiplying back proves it a bound already.
 * Adding 0 turns −0 into 0.
 */
export function divDown(a: number, b: number): number {
  const quotient = a / b + 0;
  return mulUp(quotient, b) <= a ? quotient : down(quotient);
}

export function divUp(a: number, b: number): number {
  const quotient = a / b + 0;
  return mulDown(quotient, b) >= a ? quotient : up(quotient);
}
