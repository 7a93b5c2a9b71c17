import type {ReactElement} from 'react';

import type {AssetStatus} from '../../api/types';
import {Pill} from '../../components/content/Pill';
import type {Tone} from '../../config/colors';
import {ASSET_STATUS_LABELS} from '../../domain/assetStatus';

const TONES_BY_STATUS: Record<AssetStatus, Tone> = {
  in_stock: 'primary',
  in_use: 'success',
  repair: 'warning',
  retired: 'neutral',
};

export function AssetStatusPill({status}: {status: AssetStatus}): ReactElement {
  return (
    <Pill label={ASSET_STATUS_LABELS[status]} tone={TONES_BY_STATUS[status]} />
  );
}
