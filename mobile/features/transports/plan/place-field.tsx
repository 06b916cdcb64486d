import type { Location } from '@yardline/domain/organisation';
import type { TransportEnd } from '@yardline/domain/transport';
import type { RecentPlace } from '@yardline/domain/transport-board';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { FieldFrame, inputStyles } from '@/components/form/field-frame';
import { TextBox } from '@/components/form/text-box';
import { Icon } from '@/components/icon';
import { Pill, PillRow } from '@/components/pill';
import { color, layout, space, text } from '@/constants/theme';
import { useWide } from '@/hooks/use-wide';
import { placeAt, usePlan } from './plan-form';

const WORDS = {
  from: { label: 'From', handover: 'loading' },
  to: { label: 'To', handover: 'delivery' },
} as const;

/** On a wide screen more suggestions would push the form down. Typing finds the others. */
const MAX_SUGGESTIONS = 6;

type Suggestion = RecentPlace & { name: string };

/** The yards first, then recent addresses, each with the contact that was last given for it. */
function suggestionsFor(locations: Location[], recent: RecentPlace[]): Suggestion[] {
  const yards = locations.map(({ id, name, address }) => ({
    contact_name: null,
    contact_phone: null,
    ...recent.find(({ location_id }) => location_id === id),
    location_id: id,
    address,
    name,
  }));
  const others = recent
    .filter(({ location_id }) => !location_id)
    .map((place) => ({ ...place, name: place.address }));
  return [...yards, ...others];
}

interface PlaceFieldProps {
  end: TransportEnd;
  locations: Location[];
  recent: RecentPlace[];
}

export function PlaceField({ end, locations, recent }: PlaceFieldProps): ReactNode {
  const { plan, change, errorOf } = usePlan();
  const [contactAsked, setContactAsked] = useState(false);
  const { label, handover } = WORDS[end];
  const [nameField, phoneField] = [`${end}_contact_name`, `${end}_contact_phone`] as const;
  const [locationId, address] = [plan[`${end}_location_id`], plan[`${end}_address`]];
  const contactWasTyped = useRef(false);
  const error = errorOf(`${end}_location_id`) ?? errorOf(`${end}_address`);

  const maxSuggestions = useWide() ? Math.max(MAX_SUGGESTIONS, locations.length) : undefined;
  const typed = address.trim().toLowerCase();
  const otherEnd = plan[end === 'from' ? 'to_location_id' : 'from_location_id'];
  const offered = suggestionsFor(locations, recent).filter(
    (place) =>
      (place.location_id ? place.location_id !== otherEnd : place.address !== address) &&
      `${place.name} ${place.address}`.toLowerCase().includes(typed),
  );

  /** Choosing a place also replaces the contact, unless the user typed one. */
  function choose(place?: RecentPlace): void {
    const contact = { [nameField]: place?.contact_name ?? null, [phoneField]: place?.contact_phone ?? null };
    change({
      ...placeAt(end, place?.location_id ?? null, place?.address),
      ...(!contactWasTyped.current && contact),
    });
  }

  function typeContact(field: string, value: string): void {
    contactWasTyped.current = true;
    setContactAsked(true);
    change({ [field]: value || null });
  }

  const yard = locations.find(({ id }) => id === locationId);
  return (
    <View style={styles.place}>
      {locationId ? (
        <FieldFrame label={label} error={error}>
          <View
            style={[inputStyles.box, inputStyles.button, styles.yard, error ? inputStyles.invalid : null]}
          >
            <Icon name="business" size={20} tint={color.accent} />
            <View style={layout.fill}>
              <Text style={text.strong}>{yard?.name ?? address}</Text>
              {yard?.address ? <Text style={text.muted}>{yard.address}</Text> : null}
            </View>
            <IconButton icon="close-circle" label={`Clear ${label}`} onPress={() => choose()} />
          </View>
        </FieldFrame>
      ) : (
        <>
          <TextBox
            label={label}
            placeholder="Type an address, or pick one"
            autoCorrect={false}
            maxLength={300}
            value={address}
            onChange={(value) => change(placeAt(end, null, value))}
            error={error}
          />
          {offered.length > 0 && (
            <PillRow>
              {offered.slice(0, maxSuggestions).map((place) => (
                <Pill
                  key={place.location_id ?? place.address}
                  icon={place.location_id ? 'business-outline' : 'time-outline'}
                  label={place.name}
                  accessibilityLabel={`${label} ${place.name}`}
                  onPress={() => choose(place)}
                />
              ))}
            </PillRow>
          )}
        </>
      )}
      {contactAsked || plan[nameField] || plan[phoneField] ? (
        <View style={styles.contact}>
          <TextBox
            label={`Contact at ${handover}`}
            autoCapitalize="words"
            maxLength={120}
            value={plan[nameField] ?? ''}
            onChange={(value) => typeContact(nameField, value)}
            error={errorOf(nameField)}
            style={layout.fill}
          />
          <TextBox
            label={`Phone at ${handover}`}
            inputMode="tel"
            maxLength={40}
            value={plan[phoneField] ?? ''}
            onChange={(value) => typeContact(phoneField, value)}
            error={errorOf(phoneField)}
            style={layout.fill}
          />
        </View>
      ) : (
        <Button
          variant="plain"
          size="small"
          icon="person-add-outline"
          label={`Add contact at ${handover}`}
          onPress={() => setContactAsked(true)}
          style={styles.addContact}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { gap: space.sm },
  yard: { gap: space.md, paddingRight: space.xs, paddingVertical: space.xs },
  contact: { flexDirection: 'row', gap: space.md },
  addContact: { alignSelf: 'flex-start', marginLeft: -space.md, marginVertical: -space.xs },
});
