import type {ReactElement} from 'react';
import {Image} from 'react-native';

import logoSource from '../../assets/logo.png';

export function Logo({size = 104}: {size?: number}): ReactElement {
  return (
    <Image
      aria-hidden
      source={logoSource}
      style={{width: size, height: size}}
    />
  );
}
