import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow, Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { useYard } from '@/features/yard/use-yard';
import { useMay } from '@/store/hooks';

const STEPS = [
  { title: 'Name your yards', icon: 'location-outline', href: '/locations' },
  { title: 'Bring in your staff', icon: 'people-outline', href: '/users' },
  { title: 'Connect your partners', icon: 'git-network-outline', href: '/network' },
  { title: 'Load your vehicles from a file', icon: 'swap-vertical-outline', href: '/data' },
] as const;

/** Shows an admin where to begin, until the organisation has a vehicle. */
export function FirstSteps(): ReactNode {
  const isAdmin = useMay('administer');
  const { yard } = useYard();
  if (!isAdmin || yard?.vehicles.length !== 0) return null;
  return (
    <Section title="First steps">
      <Rows>
        {STEPS.map(({ href, ...step }) => (
          <ListRow key={href} {...step} onPress={() => router.push(href)} />
        ))}
      </Rows>
    </Section>
  );
}
