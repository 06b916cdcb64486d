/** Makes the browser ask before a reload or a closed tab, until the returned function is called. */
export function warnBeforePageExit(): () => void {
  const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}

export function reloadPage(): void {
  window.location.reload();
}
