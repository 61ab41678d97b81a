import type { ReactElement } from 'react';
import { Section } from './Card';
import { RowSection } from './RowSection';
import { useFirstFew } from './useFirstFew';

/** A section of a page that holds the first few of some rows, edge to edge. */
export function FirstFewRows<Item>({
  title,
  items,
  renderItem,
  whenEmpty,
}: {
  title: string;
  items: readonly Item[];
  /** Gives each row its key. */
  renderItem: (item: Item) => ReactElement;
  /** Without this, an empty section is left out. */
  whenEmpty?: string;
}) {
  const { shown, more } = useFirstFew(items, title);
  return items.length === 0 ? (
    !!whenEmpty && <Section title={title} note={whenEmpty} />
  ) : (
    <RowSection title={title} rows={shown.map(renderItem)}>
      {more}
    </RowSection>
  );
}
