import type { Transport } from '@yardline/domain/transport';
import { useState } from 'react';

interface Selection {
  /** They stay selected when the search changes, so that a truck's load can be picked plate by plate. */
  transports: Transport[];
  has: (transport: Transport) => boolean;
  /** Selects them all, or unselects them if they all were. */
  toggle: (transports: Transport[]) => void;
  replace: (transports: Transport[]) => void;
}

export function useSelection(listed: Transport[]): Selection {
  const [chosen, setChosen] = useState<Transport[]>([]);
  const has = ({ id }: Transport): boolean => chosen.some((other) => other.id === id);
  return {
    transports: chosen.map((kept) => listed.find(({ id }) => id === kept.id) ?? kept),
    has,
    toggle: (group) =>
      setChosen(
        group.every(has)
          ? chosen.filter((kept) => !group.some(({ id }) => id === kept.id))
          : [...chosen, ...group.filter((transport) => !has(transport))],
      ),
    replace: setChosen,
  };
}
