import type { UserPatch } from '@yardline/domain/account';
import { ROLE_LABELS, type Role } from '@yardline/domain/permissions';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { choicesOf } from '@/components/choice';
import { FieldFrame } from '@/components/form/field-frame';
import { Checkbox, Options } from '@/components/form/options';
import { useLocations } from '@/features/directory/api';

const STAFF_ROLES = choicesOf(ROLE_LABELS).filter(({ value }) => value !== 'external');

const ROLE_HINTS: Partial<Record<Role, string>> = {
  admin: 'Does everything, including users, prices and approving quotes.',
  planner: 'Sees every vehicle, and plans transports, orders and the calendar.',
  employee: 'Receives and returns the vehicles at their locations. Sees no prices.',
};

/** A staff member's role and, for an employee, locations. A partner's users have neither to choose. */
export function AccessFields(): ReactNode {
  const { field: role, fieldState: roleState } = useController<UserPatch, 'role'>({ name: 'role' });
  const { field: places, fieldState: placesState } = useController<UserPatch, 'location_ids'>({
    name: 'location_ids',
  });
  const locationIds = places.value ?? [];
  const locations = useLocations();
  if (role.value === 'external') return null;
  return (
    <>
      <Options
        label="Role"
        choices={STAFF_ROLES}
        value={role.value}
        onChange={role.onChange}
        hint={role.value && ROLE_HINTS[role.value]}
        error={roleState.error?.message}
      />
      {role.value === 'employee' && (
        <FieldFrame
          label="Locations"
          error={placesState.error?.message}
          hint={locationIds.length === 0 ? 'Without a location they see no vehicles.' : undefined}
        >
          <View>
            {locations.map(({ id, name }) => (
              <Checkbox
                key={id}
                label={name}
                value={locationIds.includes(id)}
                onChange={(on) =>
                  places.onChange(on ? [...locationIds, id] : locationIds.filter((other) => other !== id))
                }
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </>
  );
}
