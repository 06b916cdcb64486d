import type { WeekJob } from '@yardline/domain/planning';
import { mondayOf } from '@yardline/domain/time';
import { consequencesOf, laneOf, mayMoveTo, NOBODY } from '@yardline/domain/week-plan';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { DateBox } from '@/components/form/date-box';
import { Select } from '@/components/form/select';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { text } from '@/constants/theme';
import { DayPills } from '@/features/transports/plan/reschedule-fields';
import { TripRoute } from '@/features/transports/trip/trip-route';
import { joined } from '@/format/words';
import { useAction } from '@/hooks/use-action';
import { useTimeFormat } from '@/hooks/use-time-format';
import { failureOf } from '@/store/failure';
import { useLanes } from './use-lanes';
import { useMoveJob } from './use-move-job';
import { nameOf } from './week-jobs';

interface MoveSheetProps {
  /** As the week has it now, so that a colleague's change shows here. */
  job: WeekJob;
  today: string;
  onClose: () => void;
}

export function MoveSheet({ job: latest, today, onClose }: MoveSheetProps): ReactNode {
  // The first try is for the version that the user opened. A refused one goes on from the newest.
  const [opened, setOpened] = useState<WeekJob | undefined>(latest);
  const job = opened ?? latest;
  const format = useTimeFormat();
  const moveJob = useMoveJob();
  const present = laneOf(job);
  const others = [NOBODY, ...useLanes(true)].filter(
    (lane) => lane.key !== present.key && mayMoveTo(job, lane),
  );
  const [day, setDay] = useState<string | null>(null);
  const [laneKey, setLaneKey] = useState<string | null>(null);
  const [failure, setFailure] = useState<string>();
  const move = { job, day: day ?? job.day, lane: others.find(({ key }) => key === laneKey) ?? present };

  const [send, sending] = useAction(
    async () => {
      setFailure(undefined);
      await moveJob(move);
      onClose();
    },
    (error) => {
      setFailure(failureOf(error).message);
      setOpened(undefined);
    },
  );

  return (
    <Sheet
      title={`Move ${nameOf(job)}`}
      onClose={onClose}
      footer={
        <>
          {consequencesOf(move, today).map((sentence) => (
            <Notice key={sentence} message={sentence} />
          ))}
          {failure && <Notice tone="danger" message={failure} />}
          <Button needsConnection label="Move" busy={sending} onPress={send} />
        </>
      }
    >
      <TripRoute trip={job} />
      <Text style={text.muted}>{joined(format.window(job.window_start, job.window_end), present.name)}</Text>
      <DayPills from={mondayOf(job.day)} chosen={move.day} onChoose={setDay} />
      <DateBox mode="date" label="Day" hint="It keeps its hours." value={move.day} onChange={setDay} />
      <Select
        label="Carrier or driver"
        choices={[present, ...others].map(({ key, name }) => ({ value: key, label: name }))}
        value={move.lane.key}
        onChange={setLaneKey}
      />
    </Sheet>
  );
}
