/** A phone app cannot ask before it is closed. */
export function warnBeforePageExit(): () => void {
  return () => undefined;
}

/** Only a browser has a page to load again. */
export function reloadPage(): void {}
