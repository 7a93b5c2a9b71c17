import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {toneTokens} from '../../config/colors';
import type {Tone} from '../../config/colors';
import {radii, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {Icon} from '../content/Icon';
import type {IconName} from '../content/Icon';
import {Typography} from '../content/Typography';
import {wrappingRowText} from '../content/wrappingRowText';
import {OpacityPressable} from '../controls/OpacityPressable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  /** Underlined, unless `hasChevron` is set. */
  actionLabel?: string;
  hasChevron?: boolean;
  onPress?: () => void;
}

/** A status line for the `banner` slot of ScreenScaffold. It includes its top margin. */
export function Banner({
  tone,
  icon,
  title,
  detail,
  actionLabel,
  hasChevron,
  onPress,
}: BannerProps): ReactElement {
  const colors = useThemeColors();
  const {foreground, background} = toneTokens[tone];
  const content = (
    <View
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.body}>
        <Typography
          variant="secondary"
          color={foreground}
          style={wrappingRowText}>
          <Typography variant="secondaryBold" color={foreground}>
            {title}
          </Typography>
          {detail !== undefined && ` · ${detail}`}
        </Typography>
        {actionLabel !== undefined && (
          <Typography
            variant="secondaryBold"
            color={foreground}
            style={!hasChevron && styles.underlined}>
            {actionLabel}
          </Typography>
        )}
      </View>
      {hasChevron && <Icon name="chevron-right" size={18} color={foreground} />}
    </View>
  );

  const targetStyle = [styles.target, {backgroundColor: colors.background}];
  if (!onPress) {
    return <View style={targetStyle}>{content}</View>;
  }
  return (
    <OpacityPressable onPress={onPress} style={targetStyle}>
      {content}
    </OpacityPressable>
  );
}

const styles = StyleSheet.create({
  // The bottom padding overlaps the content, which then scrolls out of view below a gap.
  target: {
    marginBottom: -spacing.small,
    paddingTop: spacing.row,
    paddingBottom: spacing.small,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.cardGap,
    borderRadius: radii.control,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
  },
  underlined: {textDecorationLine: 'underline'},
});
