const DOUBLE_TAP_MS = 500;
let lastTapAt = -Infinity;

/** For actions that move a list: the second tap of an unsteady finger would hit the next item. */
export function isSecondTap(): boolean {
  const sinceLast = performance.now() - lastTapAt;
  lastTapAt = performance.now();
  return sinceLast < DOUBLE_TAP_MS;
}
