import type {ReactElement} from 'react';

import {type Tone, toneTokens} from '../../config/colors';
import {Icon, type IconName} from './Icon';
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
