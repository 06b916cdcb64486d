import { useState } from 'react';

export function useOpenedRoute(): string | undefined {
  // Read at the first render, before the router puts the sign-in's address in its place.
  return useState(() => location.pathname.replace(/^\/app/, '') + location.search)[0];
}
