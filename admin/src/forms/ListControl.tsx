import type { ReactElement, ReactNode } from 'react';
import { ActionButton, GlyphButton } from '../components/buttons';
import { GroupProblems } from './FieldProblems';
import { hasContent, useField } from './useField';

interface ListControlProps {
  name: string;
  /** In lowercase, such as "reading". */
  noun: string;
  emptyItem: unknown;
  /** Renders the fields of the item at the dotted path `itemName`. */
  children: (itemName: string) => ReactNode;
}

export function ListControl({ name, noun, emptyItem, children }: ListControlProps): ReactElement {
  const [items = [], setItems] = useField<unknown[] | undefined>(name);
  return (
    <div className="stack compact">
      {items.map((item, index) => (
        <div
          key={index}
          className="inset stack compact"
          role="group"
          aria-label={`${noun} ${index + 1}`}
        >
          <div className="row top">
            <div className="field-row grow">{children(`${name}.${index}`)}</div>
            <GlyphButton
              icon="trash"
              label={`Remove ${noun} ${index + 1}`}
              onClick={() => setItems(items.toSpliced(index, 1))}
            />
          </div>
          <GroupProblems name={`${name}.${index}`} isTouched={hasContent(item)} />
        </div>
      ))}
      <GroupProblems name={name} isTouched={items.length > 0} />
      <ActionButton variant="link" icon="plus" onClick={() => setItems([...items, emptyItem])}>
        Add {noun}
      </ActionButton>
    </div>
  );
}
