import { etaAfterDelay, type Stop } from '@yardline/domain/trip-stops';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button, IconButton, OFFLINE_REASON } from '@/components/button';
import { Touchable } from '@/components/touchable';
import { color, layout, radius, size, space, text } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useOnline } from '@/store/hooks';
import { serverNow } from '@/store/store';
import { toast } from '@/store/toast';
import type { Job } from '../job';
import { useJobCalls } from '../use-job-calls';

const DELAYS = { '+15 min': 15, '+30 min': 30, '+1 h': 60 };

/** Taps add up, and are sent as one ETA, so that people hear of a delay once. Give it the stop's key as `key`. */
export function EtaButtons({ job, stop }: { job: Job; stop: Stop }): ReactNode {
  const [format, online] = [useTimeFormat(job.timezone), useOnline()];
  const { setEta } = useJobCalls();
  const [eta, choose] = useState<string>();
  const [send, busy] = useAction(async (chosen: string) => {
    await setEta(job, stop.key, chosen);
    toast.success(`ETA sent: ${format.dateTime(chosen)}`);
    choose(undefined);
  });
  if (!job.actions.includes('set_driver')) return null;
  return (
    <View style={styles.all}>
      <Text style={text.label}>{online ? 'Running late?' : `Running late? ${OFFLINE_REASON}`}</Text>
      <View style={layout.row}>
        {Object.entries(DELAYS).map(([label, minutes]) => (
          <Touchable
            key={label}
            repeatable
            aria-label={`ETA ${label}`}
            disabled={!online || busy}
            onPress={() =>
              choose((before) => etaAfterDelay({ ...stop, eta: before ?? stop.eta }, minutes, serverNow()))
            }
            style={styles.delay}
          >
            <Text style={text.strong}>{label}</Text>
          </Touchable>
        ))}
      </View>
      {eta && (
        <View style={layout.row}>
          <IconButton
            icon="close"
            label="Cancel the new ETA"
            disabled={busy}
            onPress={() => choose(undefined)}
          />
          <Button
            grow
            needsConnection

            label={`Send ETA ${format.dateTime(eta)}`}
            busy={busy}
            onPress={() => send(eta)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  all: { gap: space.sm },
  delay: {
    flex: 1,
    minHeight: size.glove,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: color.rule,
  },
});
