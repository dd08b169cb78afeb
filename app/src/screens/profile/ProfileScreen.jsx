import { Screen, ScreenHeader, SectionLabel } from '../../components/index.js';
import { AccountRows } from './components/AccountRows.jsx';
import { AnswerRows } from './components/AnswerRows.jsx';
import { IdentityCard } from './components/IdentityCard.jsx';
import { SettingRows } from './components/SettingRows.jsx';
import { ToolRows } from './components/ToolRows.jsx';
import { UpgradePrompt } from './components/UpgradePrompt.jsx';

export function ProfileScreen() {
  return (
    <Screen header={<ScreenHeader title="Profile" />} isRefreshable>
      <IdentityCard />
      <UpgradePrompt />
      <ToolRows />
      <SectionLabel>What your plan knows</SectionLabel>
      <AnswerRows />
      <SectionLabel>Settings</SectionLabel>
      <SettingRows />
      <SectionLabel>Account</SectionLabel>
      <AccountRows />
    </Screen>
  );
}
