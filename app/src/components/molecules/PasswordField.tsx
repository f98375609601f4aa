import { useState, type ReactElement } from 'react';
import { IconButton } from '../atoms';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      icon="lock"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eyeOff' : 'eye'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
