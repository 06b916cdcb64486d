import {
  locationInput,
  type Location,
  type LocationInput,
  type LocationPatch,
} from '@yardline/domain/organisation';
import { useState, type ReactNode } from 'react';
import { confirm } from '@/components/dialog';
import { DirectoryAction, DirectoryCard, DirectoryScreen } from '@/components/directory-screen';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useCreate } from '@/components/form/use-create';
import { changedValues, useSchemaForm } from '@/components/form/use-form';
import { PagedList } from '@/components/paged-list';
import { EmptyState } from '@/components/states';
import { useMay } from '@/store/hooks';
import {
  useAddLocationMutation,
  useDeleteLocationMutation,
  useEditLocationMutation,
  useLazyLocationDependentsQuery,
  useLocationsInfiniteQuery,
} from './api';
import { dependentsInWords } from './dependents';

function LocationSheet({ location, onClose }: { location?: Location; onClose: () => void }): ReactNode {
  const [addLocation] = useAddLocationMutation();
  const [editLocation] = useEditLocationMutation();
  const edit = (patch: LocationPatch & { id: string }): Promise<Location> => editLocation(patch).unwrap();
  const create = useCreate({
    noun: 'location',
    add: (input: LocationInput) => addLocation(input).unwrap(),
    edit,
  });
  const form = useSchemaForm(locationInput, { name: location?.name ?? '', address: location?.address ?? '' });
  return (
    <FormSheet
      title={location ? 'Edit location' : 'Add location'}
      form={form}
      onClose={onClose}
      onSubmit={async (values) => {
        await (location ? edit({ ...changedValues(location, values), id: location.id }) : create(values));
        onClose();
      }}
    >
      <TextField control={form.control} name="name" label="Name" />
      <TextField
        control={form.control}
        name="address"
        label="Address"
        hint="Carriers see this on their transports."
        autoComplete="street-address"
      />
    </FormSheet>
  );
}

export function LocationsScreen(): ReactNode {
  const [q, setQ] = useState('');
  const [sheet, setSheet] = useState<{ location?: Location }>();
  const locations = useLocationsInfiniteQuery({ q });
  const [deleteLocation] = useDeleteLocationMutation();
  const [readDependents] = useLazyLocationDependentsQuery();
  const isAdmin = useMay('administer');

  async function remove({ id, name }: Location): Promise<void> {
    const message = dependentsInWords(await readDependents(id).unwrap()) || undefined;
    if (await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', danger: true }))
      await deleteLocation(id).unwrap();
  }

  return (
    <DirectoryScreen
      title="Locations"
      searchHint="Name or address"
      onSearch={setQ}
      add={isAdmin ? { label: 'Add location', onPress: () => setSheet({}) } : undefined}
    >
      <PagedList
        query={locations}
        empty={<EmptyState icon="location-outline" title="No location matches" />}
        renderItem={(location) => (
          <DirectoryCard
            name={location.name}
            lines={[location.address || 'No address yet']}
            actions={
              isAdmin && (
                <>
                  <DirectoryAction label="Edit" of={location.name} onPress={() => setSheet({ location })} />
                  <DirectoryAction
                    danger
                    label="Delete"
                    of={location.name}
                    onPress={() => remove(location)}
                  />
                </>
              )
            }
          />
        )}
      />
      {sheet && <LocationSheet location={sheet.location} onClose={() => setSheet(undefined)} />}
    </DirectoryScreen>
  );
}
