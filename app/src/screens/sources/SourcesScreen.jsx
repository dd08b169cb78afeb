import { useState } from 'react';
import { AppText, Button, Note, Screen, ScreenHeader } from '../../components/index.js';
import { LicenseSheet } from './components/LicenseSheet.jsx';
import { SourceGroup } from './components/SourceGroup.jsx';
import { SOURCE_GROUPS } from './sources.js';

export function SourcesScreen() {
  const [isLicenseOpen, setIsLicenseOpen] = useState(false);

  return (
    <Screen header={<ScreenHeader title="Sources" hasBackButton />}>
      <AppText color="textSecondary">The formulas, guidance and data behind your numbers.</AppText>
      <Note>
        They give estimates for healthy people. Ask a doctor before you change your diet or training
        if you’re pregnant, sick or in pain.
      </Note>
      {SOURCE_GROUPS.map((group) => (
        <SourceGroup key={group.title} group={group} />
      ))}
      <Button
        label="Read the MIT license"
        variant="text"
        isCompact
        onPress={() => setIsLicenseOpen(true)}
      />
      <LicenseSheet isOpen={isLicenseOpen} onClose={() => setIsLicenseOpen(false)} />
    </Screen>
  );
}
