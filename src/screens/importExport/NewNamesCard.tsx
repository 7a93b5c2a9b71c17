import type {ReactElement} from 'react';

import {Card} from '../../components/content/Card';
import {Pill} from '../../components/content/Pill';
import {Typography} from '../../components/content/Typography';
import {ChipRow} from '../../components/controls/ChipRow';
import {useSheet} from '../../components/sheets/useSheet';
import {formatCount} from '../../utils/plural';
import {ListSheet} from './ListSheet';

const INLINE_NAME_COUNT = 6;

interface Props {
  noun: 'site' | 'type';
  names: readonly string[];
}

/** Names the sites or the types that the import will create. */
export function NewNamesCard({noun, names}: Props): ReactElement | null {
  const sheet = useSheet();
  if (names.length === 0) {
    return null;
  }
  const title = formatCount(names.length, `new ${noun}`);
  const showAllAction = {
    label: 'Show all',
    accessibleLabel: `Show all new ${noun}s`,
    onPress: sheet.open,
  };
  return (
    <Card
      title={title}
      action={names.length > INLINE_NAME_COUNT ? showAllAction : undefined}>
      <ChipRow>
        {names.slice(0, INLINE_NAME_COUNT).map(name => (
          <Pill key={name} label={name} tone="primary" />
        ))}
      </ChipRow>
      <ListSheet
        {...sheet.props}
        title={title}
        items={names}
        renderItem={name => <Typography>{name}</Typography>}
      />
    </Card>
  );
}
