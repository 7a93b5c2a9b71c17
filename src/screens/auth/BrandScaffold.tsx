import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Card} from '../../components/content/Card';
import {Typography} from '../../components/content/Typography';
import {useIsShortWindow} from '../../components/layout/panes';
import {spacing} from '../../config/metrics';
import {BrandHeader} from './BrandHeader';
import {VersionLabel} from './VersionLabel';

/** Keeps the field's message and the button below it above the keyboard. */
const KEYBOARD_CLEARANCE = 150;

interface Props {
  title: string;
  children: ReactNode;
}

/** The layout of the screens before sign-in: the brand, then one card. */
export function BrandScaffold({title, children}: Props): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={isShortWindow ? KEYBOARD_CLEARANCE / 2 : KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {paddingBottom: Math.max(bottom, spacing.gutter)},
      ]}>
      <BrandHeader />
      <View style={styles.column}>
        <Card style={styles.card}>
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          {children}
        </Card>
      </View>
      <VersionLabel />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    paddingHorizontal: spacing.gutter,
  },
  card: {gap: spacing.field, padding: 20, borderRadius: 20},
});
