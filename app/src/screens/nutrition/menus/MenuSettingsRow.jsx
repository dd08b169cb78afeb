import { MENU_STYLE_LABELS } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';

export function MenuSettingsRow() {
  const navigation = useNavigation();
  const { menuStyle } = useProfile();
  return (
    <ListRow
      icon="restaurant-outline"
      color="success"
      title="Menu settings"
      subtitle={MENU_STYLE_LABELS[menuStyle]}
      onPress={() => navigation.navigate('MenuSettings')}
    />
  );
}
