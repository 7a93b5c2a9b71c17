import type {ReactElement, ReactNode} from 'react';

import type {Site} from '../../../api/types';
import {IconCircle} from '../../../components/content/IconCircle';
import {ListRow} from '../../../components/content/ListRow';
import {Pill} from '../../../components/content/Pill';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {joinDetails} from '../../../utils/joinDetails';

interface Props {
  site: Site;
  /** Replaces the chevron. */
  action?: ReactNode;
}

export function SiteRow({site, action}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  return (
    <ListRow
      leading={
        <IconCircle
          icon="office-building-outline"
          tone={site.active ? 'primary' : 'neutral'}
        />
      }
      title={site.name}
      maxLineCount={2}
      badge={!site.active && <Pill label="Inactive" />}
      subtitle={joinDetails([`Site ${site.code}`, site.city])}
      hasChevron={!action}
      action={action}
      onPress={() => navigation.navigate('SiteEditor', {siteId: site.id})}
    />
  );
}
