import type { Phrase } from '@cloud-hr/rules/text';
import { Notice } from '#ui';

export function Warnings({ warnings = [] }: { warnings?: Phrase[] }) {
  return warnings.map((warning) => (
    <Notice key={warning.en} tone="warning">
      {warning}
    </Notice>
  ));
}
