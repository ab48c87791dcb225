import { companyLabels as labels, type CompanyProfile } from '@cloud-hr/contract/companies';
import { riskClassLabels } from '@cloud-hr/rules/worker';
import { Card, Columns, Facts } from '#ui';
import { LogoPicker } from './LogoPicker';
import { text } from './text';

const evenHeight = { flexGrow: 1 };

export function ProfileCards({ profile }: { profile: CompanyProfile }) {
  return (
    <>
      <Card title={text.identity} subtitle={text.identityHint}>
        <LogoPicker hasLogo={profile.hasLogo} />
        <Facts
          facts={[
            [labels.name, profile.name],
            [labels.address, profile.address],
          ]}
        />
      </Card>
      <Columns minWidth={420}>
        <Card title={text.tax} subtitle={text.taxHint} style={evenHeight}>
          <Facts
            facts={[
              [labels.npwp, profile.npwp],
              [labels.nitku, profile.nitku],
              [labels.signerName, profile.signerName],
              [labels.signerNpwp, profile.signerNpwp],
            ]}
          />
        </Card>
        <Card title="BPJS" subtitle={text.bpjsHint} style={evenHeight}>
          <Facts
            facts={[
              [labels.kesehatan, profile.bpjsNumbers.kesehatan],
              [labels.ketenagakerjaan, profile.bpjsNumbers.ketenagakerjaan],
              [labels.riskClass, riskClassLabels[profile.riskClass]],
            ]}
          />
        </Card>
      </Columns>
    </>
  );
}
