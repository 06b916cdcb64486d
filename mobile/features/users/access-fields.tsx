import { ROLE_LABELS, type Role } from '@yardline/domain/permissions';
import type { ReactNode } from 'react';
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

interface AccessFieldsProps {
  role: Role | undefined;
  locationIds: string[] | undefined;
  onRole: (role: Role) => void;
  onLocations: (ids: string[]) => void;
  errors: { role?: { message?: string }; location_ids?: { message?: string } };
}

/** A staff member's role and, for an employee, locations. A partner's users have neither to choose. */
export function AccessFields({
  role,
  locationIds = [],
  onRole,
  onLocations,
  errors,
}: AccessFieldsProps): ReactNode {
  const locations = useLocations();
  if (role === 'external') return null;
  return (
    <>
      <Options
        label="Role"
        choices={STAFF_ROLES}
        value={role}
        onChange={onRole}
        hint={role && ROLE_HINTS[role]}
        error={errors.role?.message}
      />
      {role === 'employee' && (
        <FieldFrame
          label="Locations"
          error={errors.location_ids?.message}
          hint={locationIds.length === 0 ? 'Without a location they see no vehicles.' : undefined}
        >
          <View>
            {locations.map(({ id, name }) => (
              <Checkbox
                key={id}
                label={name}
                value={locationIds.includes(id)}
                onChange={(on) =>
                  onLocations(on ? [...locationIds, id] : locationIds.filter((other) => other !== id))
                }
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </>
  );
}
