import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Typography} from '../../components/content/Typography';
import {ActionButton} from '../../components/controls/ActionButton';
import type {ImportReadiness} from '../../domain/assetImport';
import {formatCount} from '../../utils/plural';

const BLOCKED_TEXTS: Record<Exclude<ImportReadiness, 'ready'>, string> = {
  needsInventoryColumn: 'Choose the inventory number’s column first.',
  needsAnswers: 'Answer the questions about this file first.',
  hasFaultyRows: 'Correct the file, or skip its faulty rows.',
  hasNoChanges: 'This file has nothing new to import.',
};

interface Props {
  readiness: ImportReadiness;
  changedRowCount: number;
  isChecking: boolean;
  isImporting: boolean;
  onImport: () => void;
}

export function ImportFooter({
  readiness,
  changedRowCount,
  isChecking,
  isImporting,
  onImport,
}: Props): ReactElement {
  if (isChecking || isImporting) {
    return (
      <ActionButton
        isLoading
        variant="tonal"
        label={isImporting ? 'Importing…' : 'Checking the file…'}
        onPress={onImport}
      />
    );
  }
  if (readiness === 'ready') {
    return (
      <ActionButton
        icon="check"
        label={`Import ${formatCount(changedRowCount, 'asset')}`}
        onPress={onImport}
      />
    );
  }
  return (
    <>
      <Typography
        aria-live="polite"
        variant="secondary"
        color="onSurfaceVariant"
        style={styles.reason}>
        {BLOCKED_TEXTS[readiness]}
      </Typography>
      <ActionButton disabled label="Import" onPress={onImport} />
    </>
  );
}

const styles = StyleSheet.create({reason: {textAlign: 'center'}});
