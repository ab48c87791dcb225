import { wageOriginLabels, type LocationWages, type MinimumWage } from '@cloud-hr/contract/companies';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate, formatDateRange, rangeOfYear, yearOf } from '@cloud-hr/rules/time';
import { useState } from 'react';
import { api, useAction, useCompany, useOperationForm, useRead } from '#data';
import {
  Card,
  Chip,
  commonText,
  DateField,
  deleteAction,
  editAction,
  FormDialog,
  ListRow,
  Loaded,
  MoneyField,
  Notice,
  Stack,
  type Tone,
} from '#ui';
import { text as companyText } from '../text';
import { text } from './text';

const originTones: Record<MinimumWage['origin'], Tone> = {
  shipped: 'neutral',
  company: 'accent',
  provisional: 'warning',
};

type Draft = Pick<MinimumWage, 'from'> & { amount?: number };

function WageDialog({ place, draft, onClose }: { place: LocationWages; draft: Draft; onClose(): void }) {
  const form = useOperationForm(api.companies.setMinimumWage, {
    values: { ...draft, locationId: place.locationId, revision: place.revision },
    done: commonText.saved,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={text.wageAt(place.locationName)} onClose={onClose}>
      <MoneyField form={form} name="amount" label={text.monthlyWage} hint={companyText.minimumWageHint} />
      <DateField form={form} name="from" label={text.from} hint={text.fromHint} />
    </FormDialog>
  );
}

function WageCard({ place }: { place: LocationWages }) {
  const { locationId, missingOn, wages } = place;
  const year = yearOf(useCompany().today);
  const [draft, setDraft] = useState<Draft>();
  const carry = useAction(api.companies.carryMinimumWage, { done: commonText.saved });
  const remove = useAction(api.companies.deleteMinimumWage, { done: commonText.deleted });
  const enterNew = () => setDraft({ from: rangeOfYear(missingOn ? yearOf(missingOn) : year).from });

  return (
    <Card
      title={place.locationName}
      subtitle={place.regionName}
      gap={2}
      action={{ label: text.setWage, onPress: enterNew }}
    >
      {missingOn !== null && (
        <Notice
          tone="warning"
          title={text.missing(yearOf(missingOn))}
          action={{ label: text.enter, onPress: enterNew }}
          otherAction={
            wages.some(({ from }) => from < missingOn) && {
              label: text.carry,
              busy: carry.busy,
              onPress: () => carry.run({ locationId, from: missingOn }),
            }
          }
        >
          {text.missingEffect}
        </Notice>
      )}
      {wages.map(({ from, to, amount, origin, sourceName }) => (
        <ListRow
          key={from}
          title={formatRupiah(amount)}
          detail={joinWordings([to ? formatDateRange({ from, to }) : formatDate(from), sourceName])}
          aside={<Chip label={wageOriginLabels[origin]} tone={originTones[origin]} />}
          actions={[
            editAction(() => setDraft({ from, amount })),
            origin !== 'shipped' &&
              deleteAction(text.wageOf(formatRupiah(amount)), text.deleteWageEffect, (question) =>
                remove.run({ locationId, from }, question),
              ),
          ]}
        />
      ))}
      {draft && <WageDialog place={place} draft={draft} onClose={() => setDraft(undefined)} />}
    </Card>
  );
}

/** Each work location's dated minimum wages, which either admin may change. */
export function MinimumWages() {
  return (
    <Loaded query={useRead(api.companies.listMinimumWages, {})}>
      {(places) => (
        <Stack>
          {places.map((place) => (
            <WageCard key={place.locationId} place={place} />
          ))}
        </Stack>
      )}
    </Loaded>
  );
}
