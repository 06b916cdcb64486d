import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { ListRow, Rows } from '@/components/rows';
import { Section } from '@/components/section';
import { useYard } from '@/features/yard/use-yard';
import { useInstallation } from '@/hooks/use-installation';
import type { Installation } from '@/platform/installation';
import { useMay } from '@/store/hooks';

const WHY_NO_FILES: Record<Exclude<Installation['files'], 'stored'>, string> = {
  storing: 'Yardline is being stored on this device. Keep it open for a moment.',
  failed: 'Yardline could not be stored. Check your connection and free space, and leave private browsing.',
  needs_https:
    'This address uses plain HTTP, so Yardline needs signal to start. Ask your admin for an HTTPS address.',
  unsupported: 'This browser cannot store Yardline. Open it in Safari or Chrome, outside private browsing.',
};

// On an iPhone the icon gets storage of its own, which starts empty.
const HOW_TO_INSTALL =
  'iPhone: send what is waiting to sync, tap Share, then Add to Home Screen, and sign in there. ' +
  'Android: open the browser’s menu and choose Install app.';

/** Why the device would not work without signal, or null if it would. */
function useObstacle(): string | null {
  const { files } = useInstallation();
  const needsYard = useMay('inspect');
  const { yard, unsaved } = useYard();
  if (files !== 'stored') return WHY_NO_FILES[files];
  if (needsYard && !yard) return 'The yard’s vehicles have not been loaded yet. That needs a connection.';
  if (needsYard && unsaved) return 'The yard’s vehicles could not be stored. Free some space.';
  return null;
}

export function DeviceSettings(): ReactNode {
  const { files, isInstalled, install } = useInstallation();
  const obstacle = useObstacle();
  return (
    <Section title="This device">
      <Rows>
        <ListRow
          icon={obstacle ? 'alert-circle-outline' : 'checkmark-circle-outline'}
          title={obstacle ? 'Not ready to work offline' : 'Ready to work offline'}
          subtitle={obstacle ?? 'Yardline starts without signal, and sends your work when it returns.'}
        />
        {!isInstalled && files !== 'needs_https' && (
          <ListRow
            icon="download-outline"
            title="Install Yardline"
            subtitle={install ? 'It gets an icon and a window of its own.' : HOW_TO_INSTALL}
          >
            {install && <Button size="small" label="Install" onPress={install} />}
          </ListRow>
        )}
      </Rows>
    </Section>
  );
}
