import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { Field } from '@/components/ui/Field';
import { TextBox } from '@/components/ui/TextBox';
import type { KeyFormValues } from '@/services/keys/keyForm';

interface FormTextProps extends TextInputProps {
  name: 'code' | 'name' | 'groupSize';
  label: string;
  help?: string;
  /** Shown while the field is invalid. */
  problem?: string;
}

export function FormText({ name, label, help, problem, ...input }: FormTextProps): ReactNode {
  const { field, fieldState } = useController<KeyFormValues, typeof name>({ name });
  return (
    <Field label={label} help={help} problem={fieldState.invalid ? problem : undefined}>
      <TextBox
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        autoCorrect={false}
        {...input}
      />
    </Field>
  );
}
