import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Tone} from '../../config/colors';
import {spacing} from '../../config/metrics';
import {CenteredMessage} from '../content/CenteredMessage';
import type {IconName} from '../content/Icon';
import type {Action} from '../controls/Action';
import {ActionButton} from '../controls/ActionButton';
import {TextLink} from '../controls/TextLink';
import {useIsLandscapePhone} from '../layout/panes';
import {StateIllustration} from './StateIllustration';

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
  const isLandscapePhone = useIsLandscapePhone();
  return (
    <View style={[styles.state, isLandscapePhone && styles.row]}>
      <StateIllustration icon={icon} tone={tone} />
      <View style={styles.body}>
        <CenteredMessage title={title} message={message} />
        {action && (
          <View style={styles.action}>
            <ActionButton {...action} />
          </View>
        )}
        {link && <TextLink {...link} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.small,
  },
  row: {flexDirection: 'row'},
  body: {
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.gutter,
    width: '100%',
    maxWidth: 340,
  },
  action: {minWidth: 144},
});
