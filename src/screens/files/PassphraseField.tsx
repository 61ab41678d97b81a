import type { ComponentProps } from 'react';
import { TextField } from '../../components/TextField';

export function PassphraseField(field: ComponentProps<typeof TextField>) {
  return (
    <TextField
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
