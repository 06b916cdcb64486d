import { stopsOf, type Stop } from '@yardline/domain/trip-stops';
import { listInWords } from '@yardline/domain/words';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { color, layout, space, text } from '@/constants/theme';
import { joined } from '@/format/words';
import { useAction } from '@/hooks/use-action';
import { useTimeFormat } from '@/hooks/use-time-format';
import { toast } from '@/store/toast';
import { useTransportActions, type TransportActions } from '../actions/use-transport-actions';
import { carsOf, isTrip, type Job } from '../job';
import { EtaButtons } from './eta-buttons';
import { CallButton, JobButtons, JobNotes, JobTitle, openJob } from './job-parts';
import { useDriverJobs } from './use-driver-jobs';

const PLACES_NAMED = 2;

function CopyAddressButton({ stop }: { stop: Stop }): ReactNode {
  const [copy] = useAction(async () => {
    if (await setStringAsync(stop.address || stop.place)) toast.success('Address copied');
    else toast.error('This device would not copy the address');
  });
  return <Button grow variant="outlined" icon="copy-outline" label="Copy address" onPress={copy} />;
}

function NextStopCard({
  job,
  stop,
  actions,
}: {
  job: Job;
  stop: Stop;
  actions: TransportActions;
}): ReactNode {
  const format = useTimeFormat(job.timezone);
  const later = stopsOf(carsOf(job)).filter(
    ({ key, waiting_ids }) => key !== stop.key && waiting_ids.length > 0,
  );
  const then = listInWords([...new Set(later.map(({ place }) => place))], PLACES_NAMED);
  return (
    <Card
      outlined
      testID={job.number}
      onPress={() => openJob(job)}
      footer={
        <View style={styles.footer}>
          <View style={styles.buttons}>
            <JobButtons job={job} actions={actions} />
          </View>
          <View style={styles.buttons}>
            <CallButton stop={stop} />
            <CopyAddressButton stop={stop} />
          </View>
          <EtaButtons key={`${job.id} ${stop.key}`} job={job} stop={stop} />
        </View>
      }
    >
      <JobTitle job={job} />
      <View>
        <Text style={text.overline}>{stop.kind === 'loading' ? 'Load at' : 'Deliver to'}</Text>
        <Text style={text.section}>{stop.place}</Text>
        {stop.address !== stop.place && stop.address !== '' && <Text style={text.body}>{stop.address}</Text>}
      </View>
      <View>
        <Text style={text.strong}>{format.window(stop.window_start, stop.window_end)}</Text>
        {stop.eta && <Text style={styles.eta}>{`ETA ${format.dateTime(stop.eta)}`}</Text>}
      </View>
      <Text style={text.muted}>
        {joined(!isTrip(job) && job.number, job.org_name, then && `then ${then}`)}
      </Text>
      <JobNotes job={job} />
    </Card>
  );
}

/** Leads the Home of whoever has a job to drive. */
export function NextStop(): ReactNode {
  const { next } = useDriverJobs();
  const actions = useTransportActions();
  return (
    <>
      {next && (
        <Section title="Next stop">
          <NextStopCard {...next} actions={actions} />
        </Section>
      )}
      {actions.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { ...layout.fill, gap: space.md, paddingVertical: space.sm },
  eta: { ...text.strong, color: color.moving },
  buttons: { flexDirection: 'row', gap: space.md },
});
