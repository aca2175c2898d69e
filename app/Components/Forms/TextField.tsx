import { GUTTER, RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import type { RefObject } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

import { Field } from './Field';
import { Input, type InputProps } from './Input';

interface TextFieldProps<Values extends FieldValues> extends InputProps {
  ref?: RefObject<TextInput | null>;
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** One line of text that wraps, so that all of it can be read. */
  wraps?: boolean;
}

// `submitBehavior` would say the same, but not in a browser.
const WRAPPING = { multiline: true, blurOnSubmit: true };

/** A form's text field. It keeps its own text, so give it a new `key` after resetting the form. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  ref,
  wraps,
  ...input
}: TextFieldProps<Values>) {
  const styles = useSheet();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={input.label} error={fieldState.error?.message}>
      <Input
        {...input}
        {...(wraps && WRAPPING)}
        ref={(element) => {
          if (ref) ref.current = element;
          field.ref(element);
        }}
        defaultValue={field.value}
        onChangeText={(text) => field.onChange(wraps ? text.replace(/[\r\n]+/g, ' ') : text)}
        onBlur={field.onBlur}
        aria-invalid={fieldState.invalid}
        style={[styles.box, input.multiline && styles.tall, fieldState.invalid && styles.invalid]}
      />
    </Field>
  );
}

const useSheet = themedStyles((colors) => ({
  box: {
    minHeight: 50,
    paddingHorizontal: GUTTER,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  tall: { minHeight: 76, textAlignVertical: 'top' },
  invalid: { borderColor: colors.now },
}));
