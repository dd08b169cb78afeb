import { Screen, ScreenHeader, SectionLabel } from '../../components/index.js';
import { AccountRows } from './components/AccountRows.jsx';
import { AthleteHero } from './components/AthleteHero.jsx';
import { BodyAndFoodRows } from './components/BodyAndFoodRows.jsx';
import { FigureTiles } from './components/FigureTiles.jsx';
import { LogShortcuts } from './components/LogShortcuts.jsx';
import { SettingRows } from './components/SettingRows.jsx';
import { TrainingRows } from './components/TrainingRows.jsx';
import { UpgradePrompt } from './components/UpgradePrompt.jsx';

export function ProfileScreen() {
  return (
    <Screen header={<ScreenHeader title="Profile" />} isRefreshable>
      <AthleteHero />
      <FigureTiles />
      <LogShortcuts />
      <UpgradePrompt />
      <SectionLabel>Training</SectionLabel>
      <TrainingRows />
      <SectionLabel>Body and food</SectionLabel>
      <BodyAndFoodRows />
      <SectionLabel>Settings and help</SectionLabel>
      <SettingRows />
      <SectionLabel>Account</SectionLabel>
      <AccountRows />
    </Screen>
  );
}
