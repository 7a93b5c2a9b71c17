import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {Icon} from '../../components/content/Icon';
import type {IconName} from '../../components/content/Icon';
import {IconCircle} from '../../components/content/IconCircle';
import {ListRow} from '../../components/content/ListRow';
import {useThemeColors} from '../../config/theme';
import {useCsvExport} from '../../hooks/useCsvExport';
import type {ExportedResource} from '../../hooks/useCsvExport';

interface Props {
  resource: ExportedResource;
  icon: IconName;
  title: string;
  subtitle: string;
}

export function ExportRow({
  resource,
  icon,
  title,
  subtitle,
}: Props): ReactElement {
  const colors = useThemeColors();
  const {shareExport, isExporting} = useCsvExport(resource);
  return (
    <ListRow
      label={`Export ${resource}`}
      title={title}
      subtitle={isExporting ? 'Preparing the file…' : subtitle}
      leading={<IconCircle icon={icon} />}
      trailing={
        isExporting ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="share-variant-outline" size={22} color="primary" />
        )
      }
      onPress={shareExport}
    />
  );
}
