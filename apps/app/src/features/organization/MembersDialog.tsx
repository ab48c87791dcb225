import type { ChartUnit } from '@cloud-hr/contract/organization';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';
import Users from 'lucide-react-native/icons/users';
import { api, useCompany, usePagedList } from '#data';
import { Chip, Dialog, ListRow, Loaded, ShowMore, Stack } from '#ui';
import { text } from './text';

/** Who holds what in a unit, and reports to whom. Without a date, today. */
export function MembersDialog({ unit, date, onClose }: { unit: ChartUnit; date?: LocalDate; onClose(): void }) {
  const opensProfiles = useCompany().can('pay.read');
  const members = usePagedList(api.organization.listUnitMembers, { id: unit.id, date });
  return (
    <Dialog title={joinWordings([unit.name, date && formatDate(date)])} onClose={onClose}>
      <Stack gap={1}>
        <Loaded query={members} empty={{ icon: Users, title: text.noMembers, hint: text.noMembersHint }}>
          {(people) =>
            people.map(({ id, fullName, positionTitle, managerName }) => (
              <ListRow
                key={id}
                avatar={fullName}
                title={fullName}
                detail={joinWordings([positionTitle, managerName && text.reportsTo(managerName)])}
                aside={id === unit.head?.id && <Chip label={text.head} tone="accent" />}
                {...(opensProfiles && { href: `/employees/${id}`, onPress: onClose })}
              />
            ))
          }
        </Loaded>
        <ShowMore source={members} />
      </Stack>
    </Dialog>
  );
}
