import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Tone} from '../../config/colors';
import {spacing} from '../../config/metrics';
import {CenteredMessage} from '../content/CenteredMessage';
import type {IconName} from '../content/Icon';
import {IconCircle} from '../content/IconCircle';
import {useIsShortWindow} from '../layout/panes';

export interface PromptHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function PromptHeader({
  icon,
  tone,
  title,
  message,
}: PromptHeaderProps): ReactElement {
  // In a short window, the icon would push the prompt's buttons off screen.
  const hasIcon = !useIsShortWindow();
  return (
    <View style={styles.header}>
      {hasIcon && <IconCircle icon={icon} tone={tone} size={64} />}
      <CenteredMessage title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', gap: spacing.small, paddingBottom: 4},
});
