import { Icon, ListCard, ListRow, SectionLabel } from '../../../components/index.js';
import { useOpenUrl } from '../../../hooks/useOpenUrl.js';

export function SourceGroup({ group }) {
  const openUrl = useOpenUrl();

  return (
    <>
      <SectionLabel>{group.title}</SectionLabel>
      <ListCard>
        {group.sources.map(({ icon, title, citation, url }) => (
          <ListRow
            key={title}
            role="link"
            icon={icon}
            color={group.color}
            title={title}
            subtitle={citation}
            trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListCard>
    </>
  );
}
