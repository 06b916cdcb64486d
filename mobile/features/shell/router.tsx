import { ExpoRoot } from 'expo-router';
import { memo, type ReactNode } from 'react';

const routes = require.context('../../app');

/**
 * The router with every screen, which is a browser's second script. It must not render again with its parent:
 * `ExpoRoot` would mount every screen anew.
 */
export const Router = memo(function Router(): ReactNode {
  return <ExpoRoot context={routes} />;
});
