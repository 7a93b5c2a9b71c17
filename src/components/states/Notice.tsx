import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {toneTokens} from '../../config/colors';
import type {Tone} from '../../config/colors';
import {radii, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {Icon} from '../content/Icon';
import type {IconName} from '../content/Icon';
import {Typography} from '../content/Typography';
import type {Action} from '../controls/Action';
import {TextLink} from '../controls/TextLink';
import {useVoiceOverAnnouncement} from './useVoiceOverAnnouncement';

interface Props {
  tone: Tone;
  icon: IconName;
  /** A bold first sentence. */
  title?: string;
  message: string;
  action?: Action;
}

export function Notice({
  tone,
  icon,
  title,
  message,
  action,
}: Props): ReactElement {
  const colors = useThemeColors();
  const {foreground, background} = toneTokens[tone];
  const isError = tone === 'error';
  useVoiceOverAnnouncement(isError ? [title, message].join(' ') : undefined);
  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={19} color={foreground} />
      <View style={styles.body}>
        <Typography
          role={isError ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          color={foreground}>
          {title !== undefined && (
            <Typography
              variant="secondaryBold"
              color={foreground}>{`${title} `}</Typography>
          )}
          {message}
        </Typography>
        {action && <TextLink {...action} color={foreground} isUnderlined />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.cardGap,
    borderRadius: radii.control,
  },
  body: {flex: 1, gap: 6},
});
