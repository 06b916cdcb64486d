/** A phone app gets no say in being closed. */
export function warnBeforePageExit(): () => void {
  return () => undefined;
}
