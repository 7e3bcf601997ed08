import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { IconButton } from '@/components/ui/IconButton';

/** Edits the enclosing form's `password`. */
export function PasswordField(props: Omit<TextFieldProps, 'name'>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      name="password"
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      containerStyle={styles.input}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          variant="plain"
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { paddingRight: 2 } });
