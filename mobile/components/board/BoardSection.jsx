import { Children } from 'react';
import { Column, SectionHeader } from '../ui';

/** A titled group of cards, which is left out when it has none. */
export default function BoardSection({ title, action, children }) {
  if (Children.toArray(children).length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      <SectionHeader title={title} action={action} />
      {children}
    </Column>
  );
}
