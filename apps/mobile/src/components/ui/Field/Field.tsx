import type { ReactNode } from 'react';

import { Hint } from '../Hint';
import { Remark } from '../Remark';
import { Section } from '../Section';

interface FieldProps {
  label: string;
  help?: string;
  problem?: string;
  children: ReactNode;
}

/** A form control with its label, and its problem or help beneath. */
export function Field({ label, help, problem, children }: FieldProps): ReactNode {
  return (
    <Section title={label}>
      {children}
      {problem ? <Remark tone="error" icon="alert-circle" text={problem} /> : null}
      {help && !problem ? <Hint>{help}</Hint> : null}
    </Section>
  );
}
