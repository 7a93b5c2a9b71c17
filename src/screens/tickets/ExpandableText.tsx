import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Typography} from '../../components/content/Typography';
import {TextLink} from '../../components/controls/TextLink';
import type {ColorToken} from '../../config/colors';
import type {TextVariant} from '../../config/typography';

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LINE_COUNT = 10;
const MAX_UNCOLLAPSED_LENGTH = 600;

interface Props {
  text: string;
  variant?: TextVariant;
  color?: ColorToken;
}

/** Collapses a long text, such as a pasted log, so that it does not push the rest off the screen. */
export function ExpandableText({text, ...textProps}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH ||
    text.split('\n').length > MAX_UNCOLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;
  return (
    <View style={styles.block}>
      <Typography
        {...textProps}
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Typography>
      {isLong && (
        <TextLink
          label={isExpanded ? 'Show less' : 'Show more'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({block: {gap: 4}});
