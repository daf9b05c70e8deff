import { LIMITS } from '@superapp/domain/limits.ts';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { IconButton } from './button.tsx';
import { Icon } from './icon.tsx';
import { Row, Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { FONT_FAMILIES, useColors, useTouchTargetSize } from './theme.ts';

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function InputBox({
  label,
  hasError,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const colors = useColors();
  const touchTargetSize = useTouchTargetSize();
  const [isFocused, setIsFocused] = useState(false);
  const focusBorder = isFocused ? 'primary' : 'surface';
  return (
    <Row
      background="surface"
      radius="control"
      border={hasError ? 'danger' : focusBorder}
      gap={10}
      style={{ borderWidth: 2, paddingLeft: 12, paddingRight: trailing ? 2 : 12 }}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
        style={[
          // Mobile Safari zooms into inputs whose font is smaller than 16 px. The box's border shows the focus.
          {
            flex: 1,
            minWidth: 0,
            minHeight: Math.max(46, touchTargetSize),
            fontFamily: FONT_FAMILIES.regular,
            fontSize: 16,
            color: colors.text,
            outlineWidth: 0,
            outlineStyle: 'solid',
          },
          inputProps.multiline && { minHeight: 76, paddingVertical: 12, verticalAlign: 'top' },
          style,
        ]}
      />
      {trailing}
    </Row>
  );
}

interface FieldProps {
  label: string;
  /** Replaces `hint` while present. */
  error?: string;
  hint?: string;
  flex?: number;
}

/** A label above any control, with its hint or error below. */
export function Field({ label, error, hint, flex, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap={6} flex={flex}>
      <Text variant="captionStrong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'hasError'>;

export function TextField({ error, hint, flex, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <Field label={inputProps.label} error={error} hint={hint} flex={flex}>
      <InputBox hasError={Boolean(error)} {...inputProps} />
    </Field>
  );
}

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const translate = useCommonTexts();
  return (
    <InputBox
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={LIMITS.searchLength}
      leading={<Icon icon={Search} color="mutedText" />}
      trailing={
        props.value ? (
          <IconButton
            icon={X}
            variant="plain"
            label={translate('clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}
