import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Tone} from '../../config/colors';
import {radii, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {CenteredMessage} from '../content/CenteredMessage';
import type {IconName} from '../content/Icon';
import {IconCircle} from '../content/IconCircle';
import type {Action} from '../controls/Action';
import {ActionButton} from '../controls/ActionButton';
import {TextLink} from '../controls/TextLink';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
  /** A second, less prominent action. */
  link?: Action;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  link,
}: EmptyStateProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={styles.state}>
      <View style={[styles.ring, {borderColor: colors.outline}]}>
        <IconCircle icon={icon} tone={tone} size={100} />
      </View>
      <CenteredMessage title={title} message={message} />
      {action && <ActionButton {...action} />}
      {link && <TextLink {...link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 2 * spacing.gutter,
  },
  ring: {
    padding: 15,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.pill,
  },
});
