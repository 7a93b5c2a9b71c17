import type {ReactElement} from 'react';

import {IconCircle} from '../../components/content/IconCircle';
import {ListRow} from '../../components/content/ListRow';
import {RowGroup} from '../../components/content/RowGroup';
import {useSheet} from '../../components/sheets/useSheet';
import {SignOutPrompt} from './SignOutPrompt';

export function SignOutCard(): ReactElement {
  const thisDevicePrompt = useSheet();
  const allDevicesPrompt = useSheet();
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="logout" tone="error" />}
          title="Sign out"
          onPress={thisDevicePrompt.open}
        />
        <ListRow
          leading={<IconCircle icon="cellphone-remove" tone="error" />}
          title="Sign out on all devices"
          subtitle="For a lost phone or tablet"
          onPress={allDevicesPrompt.open}
        />
      </RowGroup>
      <SignOutPrompt {...thisDevicePrompt.props} scope="thisDevice" />
      <SignOutPrompt {...allDevicesPrompt.props} scope="allDevices" />
    </>
  );
}
