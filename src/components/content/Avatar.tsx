import type {ReactElement} from 'react';

import {toneTokens} from '../../config/colors';
import type {Tone} from '../../config/colors';
import {getInitials} from '../../utils/initials';
import {ToneCircle} from './ToneCircle';
import {Typography} from './Typography';

interface Props {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({
  name,
  tone = 'primary',
  size = 36,
}: Props): ReactElement {
  return (
    <ToneCircle tone={tone} size={size}>
      <Typography
        variant="title"
        color={toneTokens[tone].foreground}
        maxFontSizeMultiplier={1}
        style={{fontSize: Math.round(size * 0.4), lineHeight: size}}>
        {getInitials(name)}
      </Typography>
    </ToneCircle>
  );
}
