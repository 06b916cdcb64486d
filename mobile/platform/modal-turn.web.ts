/** A browser shows any number of modals at once. */
export function useModalTurn(): boolean {
  return true;
}
