import type {ReactElement} from 'react';

import {SectionLabel} from '../../components/content/SectionLabel';
import {createOptions} from '../../components/controls/Option';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import {useAppearance} from '../../hooks/useAppearance';
import {VersionLabel} from '../auth/VersionLabel';
import {AccountSummary} from './AccountSummary';
import {OfflineCacheCard} from './OfflineCacheCard';
import {SignOutCard} from './SignOutCard';
import {WorkspaceSettingsCard} from './WorkspaceSettingsCard';

const APPEARANCE_OPTIONS = createOptions({
  system: 'System',
  light: 'Light',
  dark: 'Dark',
});

export function SettingsScreen(): ReactElement {
  const {mode, setMode} = useAppearance();
  return (
    <ScreenScaffold title="Settings">
      <AccountSummary />
      <SectionLabel title="Workspace" />
      <WorkspaceSettingsCard />
      <SectionLabel title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      <SectionLabel title="Storage" />
      <OfflineCacheCard />
      <SectionLabel title="Account" />
      <SignOutCard />
      <VersionLabel />
    </ScreenScaffold>
  );
}
