import { FlashList } from '@shopify/flash-list';
import type { ErrorRow, ImportJob } from '@yardline/domain/import';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { goBack } from '@/components/header';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { layout, space, text } from '@/constants/theme';
import { plural } from '@/format/numbers';
import { failureOf } from '@/store/failure';
import { useCommitImportMutation, useImportJobQuery } from './api';
import { ImportColumns } from './import-columns';

const HEADER = { title: 'Import vehicles', backTo: '/data' } as const;

function headline({ status, valid_count, inserted_count }: ImportJob): string {
  if (status === 'committed') return `${plural(inserted_count, 'vehicle')} added`;
  if (status === 'failed') return 'No vehicles were added';
  return valid_count > 0 ? `${plural(valid_count, 'vehicle')} ready to add` : 'No row can be added';
}

function Summary({ job }: { job: ImportJob }): ReactNode {
  const errors = job.error_rows.length;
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
  const vehicles = plural(job.valid_count, 'vehicle');
  const canCommit = job.status === 'preview' && job.valid_count > 0;

  function mainAction(): ReactNode {
    if (job.status === 'committed')
      return <Button grow label="Open fleet" onPress={() => router.dismissTo('/fleet')} />;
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
      actions={mainAction()}
      actionsNote={
        canCommit &&
        commitState.error && <Notice tone="danger" message={failureOf(commitState.error).message} />
      }
    >
      <FlashList
        data={job.error_rows}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => <BadRow {...item} />}
        ListHeaderComponent={<Summary job={job} />}
        ListFooterComponent={
          <View style={[styles.summary, styles.columns]}>
            <ImportColumns job={job} />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        tabIndex={0}
      />
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useImportJobQuery(id)} screen={HEADER}>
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
