import { locationInput, type Location } from '@yardline/domain/organisation';
import { useState, type ReactNode } from 'react';
import { confirm } from '@/components/dialog';
import { DirectoryAction, DirectoryCard, DirectoryScreen } from '@/components/directory-screen';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/form-screen';
import { useSchemaForm } from '@/components/form/use-form';
import { PagedList } from '@/components/paged-list';
import { EmptyState } from '@/components/states';
import { newId } from '@/platform/new-id';
import { useMay } from '@/store/hooks';
import {
  useAddLocationMutation,
  useDeleteLocationMutation,
  useEditLocationMutation,
  useLocationsInfiniteQuery,
} from './api';

function LocationSheet({ location, onClose }: { location?: Location; onClose: () => void }): ReactNode {
  const [id] = useState(() => location?.id ?? newId());
  const [addLocation] = useAddLocationMutation();
  const [editLocation] = useEditLocationMutation();
  const form = useSchemaForm(locationInput, { name: location?.name ?? '', address: location?.address ?? '' });
  return (
    <FormSheet
      title={location ? 'Edit location' : 'Add location'}
      form={form}
      onClose={onClose}
      onSubmit={async (values) => {
        await (location ? editLocation({ ...values, id }) : addLocation({ ...values, id })).unwrap();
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
  const isAdmin = useMay('administer');

  async function remove({ id, name }: Location): Promise<void> {
    if (await confirm({ title: `Delete ${name}?`, confirmLabel: 'Delete', danger: true }))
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
