import type { ReactNode } from 'react';

import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

export interface ChoicesProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value;
  onChange: (option: Value) => void;
}

/** One choice among a few. */
export function Choices<Value>(props: ChoicesProps<Value>): ReactNode {
  const { label, options, nameOf, value, onChange } = props;
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ListRow
          key={String(option)}
          role="radio"
          title={nameOf(option)}
          on={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </RowGroup>
  );
}
