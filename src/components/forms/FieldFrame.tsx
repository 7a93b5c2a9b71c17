import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../content/Icon';
import {Typography} from '../content/Typography';
import {useVoiceOverAnnouncement} from '../states/useVoiceOverAnnouncement';
import {useErrorReveal} from './useErrorReveal';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
}

export function FieldFrame({
  label,
  error,
  hint,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  const fieldRef = useErrorReveal(Boolean(error));
  useVoiceOverAnnouncement(error && `${label}: ${error}`);
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <Typography variant="secondaryBold">{label}</Typography>
      {children}
      {error ? (
        <View
          accessible
          role="alert"
          aria-live="polite"
          style={styles.errorRow}>
          <Icon name="alert-circle-outline" size={17} color="error" />
          <Typography
            variant="secondary"
            color="error"
            style={styles.errorText}>
            {error}
          </Typography>
        </View>
      ) : (
        hint !== undefined && (
          <Typography variant="secondary" color="onSurfaceVariant">
            {hint}
          </Typography>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 5},
  errorRow: {flexDirection: 'row', gap: 4},
  errorText: {flex: 1},
});
