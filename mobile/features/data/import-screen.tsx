import { FlashList } from '@shopify/flash-list';
import type { ErrorRow, ImportJob } from '@yardline/domain/import';
import { LIMITS } from '@yardline/domain/limits';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { goBack } from '@/components/header';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { EmptyState } from '@/components/states';
import { layout, space, text } from '@/constants/theme';
import { formatNumber, plural } from '@/format/numbers';
import { failureOf } from '@/store/failure';
import { useMay } from '@/store/hooks';
import { useCommitImportMutation, useImportDetailQuery } from './api';
import { ColumnsSheet } from './columns-sheet';
import { FirstRows } from './first-rows';
import { ColumnNotes, IgnoredColumns, ImportColumns } from './import-columns';
import { someOf } from './some-of';

const HEADER = { title: 'Import vehicles', backTo: '/data' } as const;
/** More would push the first rows out of sight. */
const ERRORS_AT_FIRST = 3;

/** A commit adds its vehicles in steps. One that was cut short, or that a colleague is making, is still a preview. */
const isPartlyAdded = ({ status, inserted_count }: ImportJob): boolean =>
  status === 'preview' && inserted_count > 0;

function headline(job: ImportJob): string {
  const { status, valid_count, inserted_count, error_count } = job;
  if (isPartlyAdded(job))
    return `${formatNumber(inserted_count)} of ${plural(valid_count, 'vehicle')} added so far`;
  if (status === 'committed') return `${plural(inserted_count, 'vehicle')} added`;
  if (status === 'failed') return 'No vehicles were added';
  if (valid_count > 0) return `${plural(valid_count, 'vehicle')} ready to add`;
  return error_count > 0 ? 'No row can be added' : 'Nothing new to add';
}

function AlreadyInFleet({ job }: { job: ImportJob }): ReactNode {
  const rows = job.error_rows.flatMap(({ row, in_fleet }) => (in_fleet ? row : []));
  if (rows.length === 0) return null;
  const which = `${rows.length === 1 ? 'row' : 'rows'} ${someOf(rows, 3)}`;
  const message = `${plural(rows.length, 'vehicle')} already in the fleet, and not changed (${which})`;
  return <Notice tone="neutral" icon="car-outline" message={message} />;
}

function Summary({ job }: { job: ImportJob }): ReactNode {
  const errors = job.error_count;
  return (
    <View style={styles.summary}>
      <Card>
        <Text aria-live="polite" style={text.title}>
          {headline(job)}
        </Text>
        <Text style={text.muted}>
          {plural(job.row_count, 'row')} in {job.file_name ?? 'the file'}
        </Text>
        {errors > 0 ? (
          <Notice
            message={`${plural(errors, 'row')} with errors ${job.status === 'preview' ? 'will be ' : ''}left out`}
          />
        ) : (
          <Notice tone="success" icon="checkmark-circle" message="No errors" />
        )}
        <AlreadyInFleet job={job} />
        <ColumnNotes job={job} />
      </Card>
      {errors > 0 && (
        <Section title="Rows with errors">
          <Text style={text.muted}>
            Mend them in the file and import it again. No vehicle is added twice.
          </Text>
        </Section>
      )}
    </View>
  );
}

function BadRow({ row, vin, errors }: ErrorRow): ReactNode {
  return (
    <View style={[layout.formWidth, styles.badRow]}>
      <Card testID="import-error">
        <View style={layout.row}>
          <Text style={text.strong}>Row {row}</Text>
          <Text style={[text.muted, layout.fill]} numberOfLines={1}>
            {vin}
          </Text>
        </View>
        {errors.map((error) => (
          <Text key={error} style={text.error}>
            {error}
          </Text>
        ))}
      </Card>
    </View>
  );
}

function Preview({ loaded }: { loaded: ImportJob }): ReactNode {
  const [commit, commitState] = useCommitImportMutation();
  const job = commitState.data ?? loaded;
  const [isChoosingColumns, setChoosingColumns] = useState(false);
  const [showsAllErrors, setShowsAllErrors] = useState(false);
  const errors = job.error_rows.filter(({ in_fleet }) => !in_fleet);
  const shownErrors = showsAllErrors ? errors : errors.slice(0, ERRORS_AT_FIRST);
  const vehicles = plural(
    job.valid_count - job.inserted_count,
    isPartlyAdded(job) ? 'more vehicle' : 'vehicle',
  );
  const canCommit = job.status === 'preview' && job.valid_count > 0;

  function mainAction(): ReactNode {
    if (job.status === 'committed') {
      return (
        <>
          {job.inserted_count > 0 && (
            <Button
              grow
              needsConnection
              variant="outlined"
              label="Book transport"
              onPress={() => router.push(`/transports/new?import=${job.id}`)}
            />
          )}
          <Button grow label="Open fleet" onPress={() => router.dismissTo('/fleet')} />
        </>
      );
    }
    if (!canCommit) return <Button grow label="Choose another file" onPress={() => goBack('/data')} />;
    return (
      <Button
        grow
        label={commitState.isLoading ? `Adding ${vehicles}…` : `Add ${vehicles}`}
        busy={commitState.isLoading}
        needsConnection
        onPress={() => commit(job.id)}
      />
    );
  }

  return (
    <Screen
      {...HEADER}
      scroll={false}
      actions={
        <>
          {job.status === 'preview' && !isPartlyAdded(job) && (
            <Button
              variant="outlined"
              label="Columns"
              accessibilityLabel="Choose columns"
              disabled={commitState.isLoading}
              onPress={() => setChoosingColumns(true)}
            />
          )}
          {mainAction()}
        </>
      }
      actionsNote={
        canCommit && (
          <>
            <IgnoredColumns job={job} />
            {commitState.error && <Notice tone="danger" message={failureOf(commitState.error).message} />}
          </>
        )
      }
    >
      <FlashList
        data={shownErrors}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => <BadRow {...item} />}
        ListHeaderComponent={<Summary job={job} />}
        ListFooterComponent={
          <View style={[styles.summary, styles.columns]}>
            {shownErrors.length < errors.length && (
              <Button
                variant="plain"
                label={`Show all ${plural(errors.length, 'row')} with errors`}
                onPress={() => setShowsAllErrors(true)}
              />
            )}
            {!isPartlyAdded(job) && <FirstRows job={job} />}
            <ImportColumns job={job} />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        tabIndex={0}
      />
      {isChoosingColumns && <ColumnsSheet job={job} onClose={() => setChoosingColumns(false)} />}
    </Screen>
  );
}

function Gone(): ReactNode {
  const message = `A preview is kept for ${LIMITS.importPreviewHours} hours. Choose the file again for a new one.`;
  return (
    <Screen {...HEADER}>
      <EmptyState icon="time-outline" title="This preview has expired" message={message}>
        <Button label="Choose the file again" onPress={() => goBack('/data')} />
      </EmptyState>
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useImportDetailQuery(id);
  // Other roles get the same answer, but never had a preview.
  const mayImport = useMay('administer');
  if (mayImport && query.error && failureOf(query.error).code === 'not_found') return <Gone />;
  return (
    <Loaded query={query} screen={HEADER}>
      {(job) => <Preview key={job.id} loaded={job} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: space.gutter },
  summary: { ...layout.formWidth, gap: space.gutter, paddingHorizontal: space.gutter },
  columns: { paddingTop: space.gutter },
  badRow: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
