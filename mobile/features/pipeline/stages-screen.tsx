import { stageInput, type Stage, type StageInput } from '@yardline/domain/stage';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/button';
import { confirm } from '@/components/dialog';
import { DirectoryCard } from '@/components/directory-screen';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useCreate } from '@/components/form/use-create';
import { useSchemaForm } from '@/components/form/use-form';
import { Loaded } from '@/components/loaded';
import { Screen } from '@/components/screen';
import { color } from '@/constants/theme';
import { formatCount } from '@/format/numbers';
import { useAction } from '@/hooks/use-action';
import { useMay, useOnline } from '@/store/hooks';
import { useAddStageMutation, useDeleteStageMutation, useEditStageMutation, useStagesQuery } from './api';

function StageSheet({ stage, onClose }: { stage?: Stage; onClose: () => void }): ReactNode {
  const form = useSchemaForm(stageInput, { name: stage?.name ?? '' });
  const [add] = useAddStageMutation();
  const [edit] = useEditStageMutation();
  const create = useCreate({
    noun: 'stage',
    add: (input: StageInput) => add(input).unwrap(),
    edit: (patch) => edit(patch).unwrap(),
  });
  return (
    <FormSheet
      title={stage ? 'Rename stage' : 'New stage'}
      form={form}
      onClose={onClose}
      onSubmit={async ({ name }) => {
        await (stage ? edit({ id: stage.id, name }).unwrap() : create({ name }));
        onClose();
      }}
    >
      <TextField control={form.control} name="name" label="Name" />
    </FormSheet>
  );
}

function StageEntry({
  stage,
  isLast,
  onRename,
}: {
  stage: Stage;
  isLast: boolean;
  onRename: () => void;
}): ReactNode {
  const { id, name, position, vehicle_count } = stage;
  const isAdmin = useMay('administer');
  const offline = !useOnline();
  const [edit] = useEditStageMutation();
  const [deleteStage] = useDeleteStageMutation();
  const [shift] = useAction((by: number) => edit({ id, position: position + by }).unwrap());
  const [remove] = useAction(async () => {
    if (await confirm({ title: `Delete ${name}?`, confirmLabel: 'Delete', danger: true }))
      await deleteStage(id).unwrap();
  });
  return (
    <DirectoryCard
      name={name}
      lines={[`${formatCount(vehicle_count)} ${vehicle_count === 1 ? 'vehicle' : 'vehicles'}`]}
      actions={
        isAdmin && (
          <>
            <IconButton
              icon="arrow-up"
              label={`Move ${name} up`}
              disabled={offline || !position}
              onPress={() => shift(-1)}
            />
            <IconButton
              icon="arrow-down"
              label={`Move ${name} down`}
              disabled={offline || isLast}
              onPress={() => shift(1)}
            />
            <IconButton icon="pencil" label={`Rename ${name}`} disabled={offline} onPress={onRename} />
            <IconButton
              icon="trash-outline"
              tint={color.danger}
              label={`Delete ${name}`}
              disabled={offline}
              onPress={remove}
            />
          </>
        )
      }
    />
  );
}

export function StagesScreen(): ReactNode {
  const stages = useStagesQuery();
  const isAdmin = useMay('administer');
  const [editing, setEditing] = useState<{ stage?: Stage }>();
  return (
    <Screen
      title="Pipeline stages"
      backTo="/more"
      actions={isAdmin && <Button grow needsConnection label="Add stage" onPress={() => setEditing({})} />}
    >
      <Loaded query={stages}>
        {(loaded) => (
          <>
            {loaded.map((stage) => (
              <StageEntry
                key={stage.id}
                stage={stage}
                isLast={stage === loaded.at(-1)}
                onRename={() => setEditing({ stage })}
              />
            ))}
          </>
        )}
      </Loaded>
      {editing && <StageSheet stage={editing.stage} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
