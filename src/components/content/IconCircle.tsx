import type {ReactElement} from 'react';

import {toneTokens} from '../../config/colors';
import type {Tone} from '../../config/colors';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {ToneCircle} from './ToneCircle';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = 36,
}: Props): ReactElement {
  return (
    <ToneCircle tone={tone} size={size}>
      <Icon
        name={icon}
        size={Math.round(size * 0.53)}
        color={toneTokens[tone].foreground}
      />
    </ToneCircle>
  );
}
