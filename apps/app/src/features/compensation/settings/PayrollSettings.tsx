import { settingsLabels as labels } from '@cloud-hr/contract/compensation';
import { prorationMethodLabels } from '@cloud-hr/rules/compensation';
import { formatPeriod, periodOf } from '@cloud-hr/rules/time';
import { useState, type PropsWithChildren } from 'react';
import { api, useCompany, useRead } from '#data';
import { Button, Card, Columns, editAction, Facts, Loaded, Row, Stack, Text, yesOrNo } from '#ui';
import { CycleFields, DtpFields, SettingsDialog, UangPisahFields, type SettingsPart } from './SettingsDialog';
import { text } from './text';

function SettingsCard({ children, ...part }: PropsWithChildren<SettingsPart>) {
  const [isEditing, setEditing] = useState(false);
  return (
    <Card title={part.title} action={editAction(() => setEditing(true))}>
      {part.hint !== undefined && (
        <Text variant="small" color="muted">
          {part.hint}
        </Text>
      )}
      {children}
      {isEditing && <SettingsDialog {...part} onClose={() => setEditing(false)} />}
    </Card>
  );
}

const describeDay = (day: number | null) => (day === null ? text.lastDay : text.day(day));

export function PayrollSettings() {
  const period = periodOf(useCompany().today);
  return (
    <Loaded query={useRead(api.compensation.getSettings, {})}>
      {(settings) => {
        const { cutOffDay, dtpFrom, dtpTo, uangPisah } = settings;
        return (
          <Columns minWidth={420}>
            <SettingsCard title={text.month} settings={settings} Fields={CycleFields}>
              <Facts
                facts={[
                  [labels.cutOffDay, describeDay(cutOffDay)],
                  [labels.payDay, describeDay(settings.payDay)],
                  [labels.prorationMethod, prorationMethodLabels[settings.prorationMethod]],
                  [labels.capsOvertime, yesOrNo(settings.capsOvertime)],
                ]}
              />
              <Text variant="small" color="muted">
                {text.window(period, cutOffDay)}
              </Text>
            </SettingsCard>
            <Stack>
              <SettingsCard title={text.dtp} hint={text.dtpHint} settings={settings} Fields={DtpFields}>
                {dtpFrom === null ? (
                  <Text>{text.noDtp}</Text>
                ) : (
                  <Facts
                    facts={[
                      [labels.dtpFrom, formatPeriod(dtpFrom)],
                      [labels.dtpTo, dtpTo ? formatPeriod(dtpTo) : text.noEnd],
                    ]}
                  />
                )}
                <Row>
                  <Button label={text.seeDtpTable} href="/settings/legal-tables/dtpLimits" />
                </Row>
              </SettingsCard>
              <SettingsCard
                title={labels.uangPisah}
                hint={text.uangPisahHint}
                settings={settings}
                Fields={UangPisahFields}
              >
                {uangPisah.length === 0 ? (
                  <Text>{text.noSteps}</Text>
                ) : (
                  <Facts facts={uangPisah.map((step) => [text.afterYears(step.fromYears), text.wages(step.months)])} />
                )}
              </SettingsCard>
            </Stack>
          </Columns>
        );
      }}
    </Loaded>
  );
}
