import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {FieldFrame} from './FieldFrame';

test('announces an error to VoiceOver with the name of its field', () => {
  render(
    <FieldFrame label="Site" error="Choose a site.">
      {null}
    </FieldFrame>,
  );

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Site: Choose a site.', {queue: true});
});
