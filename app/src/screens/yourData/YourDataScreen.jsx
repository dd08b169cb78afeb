import { getBuildSettings } from '../../buildSettings.js';
import {
  EmptyState,
  Icon,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '../../components/index.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { HealthRow } from '../health/HealthRow.jsx';
import { ExportRow } from './components/ExportRow.jsx';
import { useDataExports } from './useDataExports.js';

export function YourDataScreen({ navigation }) {
  const openUrl = useOpenUrl();
  const { exportAccount, isExportingAccount, exportTrainingLog, isExportingTrainingLog } =
    useDataExports();
  const linkIcon = <Icon name="open-outline" size={18} color="textSecondary" />;

  return (
    <Screen header={<ScreenHeader title="Your data" hasBackButton />}>
      <EmptyState
        illustration="chart"
        title="It’s yours to keep"
        message="Take a free copy any time."
      />

      <SectionLabel>Import</SectionLabel>
      <ListCard>
        <HealthRow />
        <ListRow
          icon="download"
          color="run"
          title="Import history"
          subtitle="Strong, Hevy, Strava or a watch"
          onPress={() => navigation.navigate('Import')}
        />
      </ListCard>

      <SectionLabel>Export</SectionLabel>
      <ListCard>
        <ExportRow
          icon="archive"
          color="lift"
          title="Everything"
          subtitle="Your whole account"
          format="JSON"
          isExporting={isExportingAccount}
          onExport={exportAccount}
        />
        <ExportRow
          icon="grid"
          color="success"
          title="Training log"
          subtitle="For a spreadsheet"
          format="CSV"
          isExporting={isExportingTrainingLog}
          onExport={exportTrainingLog}
        />
      </ListCard>

      <SectionLabel>Privacy</SectionLabel>
      <ListCard>
        <ListRow
          role="link"
          icon="shield-checkmark"
          color="freeze"
          title="Privacy policy"
          trailing={linkIcon}
          onPress={() => openUrl(getBuildSettings().privacyUrl)}
        />
        <ListRow
          role="link"
          icon="information-circle"
          color="assistant"
          title="How deletion works"
          trailing={linkIcon}
          onPress={() => openUrl(getBuildSettings().accountDeletionUrl)}
        />
        <ListRow
          icon="trash"
          color="danger"
          title="Delete account"
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </Screen>
  );
}
