import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { corners, fonts, palette, sizes, space } from '../theme';
import { Announced } from './Announced';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Stack';

type FieldProps = TextInputProps & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

/** A labelled field of a form, with its error or its hint under it. */
export function TextField({
  error,
  hint,
  ...field
}: FieldProps & { error?: string | null; hint?: string }) {
  return (
    <Stack gap="xs">
      <AppText variant="small" tone="soft">
        {field.label}
      </AppText>
      <OutlinedInput {...field} invalid={!!error} />
      {error ? (
        <Announced tone="danger">{error}</Announced>
      ) : hint ? (
        <AppText variant="small" tone="quiet">
          {hint}
        </AppText>
      ) : null}
    </Stack>
  );
}

/** A field that searches or narrows a list as one types. */
export function QueryField(field: FieldProps) {
  return (
    <OutlinedInput
      role="searchbox"
      placeholder={field.label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      {...field}
      before={<Icon shape={Search} tone="quiet" size={16} />}
      after={
        field.value !== '' && (
          <IconButton
            icon={X}
            label="Clear"
            tone="soft"
            onPress={() => field.onChangeText('')}
          />
        )
      }
    />
  );
}

function OutlinedInput({
  label,
  invalid,
  before,
  after,
  ...input
}: FieldProps & { invalid?: boolean; before?: ReactNode; after?: ReactNode }) {
  const [focused, setFocused] = useState(false);
  return (
    <Inline
      style={[
        styles.outline,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {before}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={palette.quiet}
        selectionColor={palette.gold}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, input.multiline && styles.lines]}
      />
      {after}
    </Inline>
  );
}

const styles = StyleSheet.create({
  outline: {
    paddingLeft: space.m,
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.quiet,
    backgroundColor: palette.row,
  },
  focused: { borderColor: palette.gold },
  invalid: { borderColor: palette.danger },
  lines: {
    minHeight: 200,
    paddingVertical: space.m,
    lineHeight: 20,
    textAlignVertical: 'top',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingLeft: 0,
    paddingRight: space.s,
    fontFamily: fonts.regular,
    fontSize: 14,
    color: palette.text,
    // The gold border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
