import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { CORNER_RADIUS, MIN_TOUCH_SIZE, OUTLINE_WIDTH } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/ThemeContext';
import { TEXT_VARIANTS } from '../theme/typography';
import { ErrorMessage } from './ErrorMessage';
import { ThemedText } from './ThemedText';

/** `value` and `maxLength` are excluded: on iOS either can interrupt pinyin composition. */
type UncontrolledInputProps = Omit<TextInputProps, 'value' | 'maxLength'> & { ref?: Ref<TextInput> };

export function ThemedInput({ style, ...inputProps }: UncontrolledInputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      {...inputProps}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.foregroundMuted}
      cursorColor={colors.primary}
      style={[styles.input, style]}
    />
  );
}

/** A labelled input with its error beneath it. */
export function TextField({
  label,
  error,
  style,
  ...inputProps
}: UncontrolledInputProps & { label: string; error: string | null }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <ThemedText variant="detail" color="foregroundMuted">
        {label}
      </ThemedText>
      <ThemedInput
        {...inputProps}
        aria-label={label}
        style={[styles.outlined, error !== null && styles.invalid, style]}
      />
      {error !== null && <ErrorMessage message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    color: colors.foreground,
    fontSize: TEXT_VARIANTS.body.fontSize,
    minHeight: MIN_TOUCH_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  field: { gap: 6 },
  outlined: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    borderWidth: OUTLINE_WIDTH,
    padding: 12,
  },
  invalid: { borderColor: colors.danger },
}));
