/** A phone app gets no say in being closed. */
export function warnBeforePageExit(): () => void {
  return () => undefined;
}

/** Only a browser has a page to load again. */
export function reloadPage(): void {}
