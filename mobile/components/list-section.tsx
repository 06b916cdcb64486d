import { Fragment, type ComponentProps, type ReactNode } from 'react';
import { Text } from 'react-native';
import { text } from '@/constants/theme';
import { itemsOf } from '@/store/api';
import { Loaded } from './loaded';
import { ShowMore, type PagedResult } from './paged-list';
import { Rows } from './rows';
import { Section } from './section';

interface ListSectionProps<Item> extends Omit<ComponentProps<typeof Section>, 'children'> {
  query: PagedResult<Item>;
  empty: string;
  /** Shows each item as its own card, and not as a row of one card. */
  cards?: boolean;
  children: (item: Item) => ReactNode;
}

/** A short list inside a longer screen. */
export function ListSection<Item extends { id: string }>({
  query,
  empty,
  cards,
  children: draw,
  ...section
}: ListSectionProps<Item>): ReactNode {
  return (
    <Section {...section}>
      <Loaded query={query}>
        {(data) => {
          const items = itemsOf(data).map((item) => <Fragment key={item.id}>{draw(item)}</Fragment>);
          if (items.length === 0) return <Text style={text.muted}>{empty}</Text>;
          return cards ? items : <Rows>{items}</Rows>;
        }}
      </Loaded>
      <ShowMore query={query} />
    </Section>
  );
}
