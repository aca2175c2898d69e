import { useFormats } from '@Hooks/useFormats';
import { readProblem } from '@Planning/problems';
import { announceStatus } from '@Services/announce';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Puts the message of a broken rule into the user's language. */
export function FieldError({ error }: { error: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { code, figure } = readProblem(error);
  const text = t(`problems.${code}`, { max: figure, time: formats.time(figure) });
  useEffect(() => announceStatus(text), [text]);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={17} tone="dangerText" />
      <AppText size={14} tone="dangerText" style={styles.errorText}>
        {text}
      </AppText>
    </View>
  );
}

export interface FieldProps {
  label: string;
  /** As the field's rule gave it. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Field({ label, error, style, children }: FieldProps) {
  return (
    <View style={[styles.field, style]}>
      <AppText size={14} tone="secondary">
        {label}
      </AppText>
      {children}
      {error !== undefined && <FieldError error={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 7 },
  errorText: { flex: 1 },
});
