import { roleAllows } from '@yardline/domain/transport-steps';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { color, layout, space, text } from '@/constants/theme';
import { useWide } from '@/hooks/use-wide';
import { useOnline, useProfile } from '@/store/hooks';
import { isTrip, type ListedJob } from '../job';
import { BULK_ACTIONS, type BulkAction } from './bulk-actions';
import { BulkSheet } from './bulk-sheet';
import { GroupSheet } from './group-sheet';
import { jobsInWords } from './use-selection';

interface BulkBarProps {
  jobs: ListedJob[];
  /** Gets the jobs that the change failed for. They stay selected. */
  onFinish: (refused: ListedJob[]) => void;
}

export function BulkBar({ jobs, onFinish }: BulkBarProps): ReactNode {
  const { role } = useProfile();
  const [online, wide] = [useOnline(), useWide()];
  const [open, setOpen] = useState<BulkAction | 'group'>();
  const mayGroup = jobs.length > 1 && jobs.every(({ actions }) => actions.includes('edit'));
  const applies = ({ needs }: BulkAction): boolean => jobs.some(({ actions }) => actions.includes(needs));
  // A phone has no room for buttons that cannot be used.
  const offered = BULK_ACTIONS.filter((action) => (wide ? roleAllows(role, action.needs) : applies(action)));
  const button = { size: 'small', variant: 'outlined', style: !wide && styles.button } as const;

  function close(refused?: ListedJob[]): void {
    setOpen(undefined);
    if (refused) onFinish(refused);
  }

  return (
    <View style={[styles.bar, wide && styles.wide]}>
      <View style={[layout.row, wide && layout.fill]}>
        <Text role="status" style={[text.strong, layout.fill]}>
          {jobs.length === 0 ? 'Select trips or transports' : `${jobsInWords(jobs)} selected`}
        </Text>
        <IconButton icon="close" label="Stop selecting" onPress={() => onFinish([])} />
      </View>
      <View style={layout.wrap}>
        {(wide ? roleAllows(role, 'edit') : mayGroup) && (
          <Button
            {...button}
            label={jobs.some(isTrip) ? 'Add to trip' : 'Make a trip'}
            disabled={!online || !mayGroup}
            onPress={() => setOpen('group')}
          />
        )}
        {offered.map((action) => (
          <Button
            key={action.name}
            {...button}
            danger={action.name === 'cancel'}
            label={action.label}
            accessibilityLabel={`${action.label} selected`}
            disabled={!online || !applies(action)}
            onPress={() => setOpen(action)}
          />
        ))}
      </View>
      {open === 'group' ? (
        <GroupSheet jobs={jobs} onClose={close} />
      ) : (
        open && <BulkSheet action={open} jobs={jobs} onClose={close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderColor: color.accent,
    backgroundColor: color.raised,
  },
  wide: { flexDirection: 'row', gap: space.gutter, paddingTop: space.md },
  button: { flexGrow: 1, paddingHorizontal: space.xs },
});
