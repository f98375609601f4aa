import type { ReactElement } from 'react';
import { TextField } from '../../../components/molecules';

interface DisplayNameFieldProps {
  value: string;
  error: string | null;
  onChange: (displayName: string) => void;
}

export function DisplayNameField({ value, error, onChange }: DisplayNameFieldProps): ReactElement {
  return (
    <TextField
      label="Display name"
      icon="user"
      autoCapitalize="words"
      autoCorrect={false}
      selectTextOnFocus
      value={value}
      onChangeText={onChange}
      hint="Shown in challenges and on the leaderboard."
      error={error}
    />
  );
}
