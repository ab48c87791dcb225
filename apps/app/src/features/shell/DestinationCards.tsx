import { Card, Columns, ListRow } from '#ui';
import { useOpenGroups, type DestinationGroup } from './destination';

export function DestinationCards({ groups }: { groups: DestinationGroup[] }) {
  return (
    <Columns minWidth={320}>
      {useOpenGroups(groups).map(({ title, destinations }) => (
        <Card key={title.en} title={title} gap={2}>
          {destinations.map(({ href, label, detail, icon }) => (
            <ListRow key={href} href={href} title={label} detail={detail} icon={icon} />
          ))}
        </Card>
      ))}
    </Columns>
  );
}
