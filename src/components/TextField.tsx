import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { translate } from '@/locales';
import { createStyleHook, MAX_FONT_SCALE, RADII, SPACING, TYPOGRAPHY, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ErrorNote } from './Note';
import { Column, Row } from './Stack';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field when its message is shown elsewhere. */
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = !!error,
  leading,
  trailing,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" color="textMuted" style={styles.label}>
          {label}
        </AppText>
      )}
      <Row
        style={[
          styles.field,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
          inputProps.editable === false && styles.disabled,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE.text}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          returnKeyType="done"
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </Row>
      <ErrorNote message={error} />
    </Column>
  );
}

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'editable'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const styles = useStyles();

  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <Column style={styles.searchIcon}>
          <Icon name="search" color="textMuted" />
        </Column>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            tone="plain"
            label={translate('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  label: { marginLeft: SPACING.xs },
  field: {
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: 0.55 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 45,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  searchIcon: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
}));
