import { summarizeUnits } from '@kilomile/domain';
import { ListCard } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { RouteRow } from './RouteRow.jsx';

export function SettingRows() {
  const rows = [
    { routeName: 'Units', icon: 'options', title: 'Units', subtitle: summarizeUnits(useProfile()) },
    { routeName: 'Reminders', icon: 'notifications', title: 'Reminders' },
    {
      routeName: 'YourData',
      icon: 'download',
      title: 'Your data',
      subtitle: 'Your watch, import and export',
    },
    {
      routeName: 'Support',
      params: { screenName: 'Profile' },
      icon: 'help-buoy',
      title: 'Support',
    },
    { routeName: 'Sources', icon: 'library', title: 'Sources' },
  ];

  return (
    <ListCard>
      {rows.map((rowProps) => (
        <RouteRow key={rowProps.routeName} color="textSecondary" {...rowProps} />
      ))}
    </ListCard>
  );
}
