import type {IconName} from '../content/Icon';

/** What a button or a link shows and does. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibleLabel?: string;
  disabled?: boolean;
}
