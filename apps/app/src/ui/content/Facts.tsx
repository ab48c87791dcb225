import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { isValidElement, type ReactElement } from 'react';
import { Row, Stack } from '../layout/Stack';
import { commonText } from '../text';
import { useSay } from '../theme/Preferences';
import { Text } from './Text';

export const NO_VALUE = '–';

export const yesOrNo = (value: boolean): Wording => (value ? commonText.yes : commonText.no);

export type Fact = [label: Wording, value: Wording | number | ReactElement | null | undefined];

/** Near enough, in the body type. */
const widthOf = (word: string) => 5 * word.length + 3.6 * word.replace(/[fijlrt.,-]/g, '').length;

const widthOfLongestWord = (words: string) => Math.max(...words.split(/\s/).map(widthOf));

/** A number or an address that has no room beside its label goes under it, and is not broken. */
function Line({ fact: [label, value], labelWidth }: { fact: Fact; labelWidth: number }) {
  const say = useSay();
  const shown = value ?? NO_VALUE;
  const flexBasis = isValidElement(shown) || typeof shown === 'number' ? 0 : widthOfLongestWord(say(shown));
  return (
    <Row wrap gap={3} align="flex-start" style={{ rowGap: 0 }}>
      <Stack style={{ width: '40%', minWidth: labelWidth, maxWidth: 220 }}>
        <Text color="muted">{label}</Text>
      </Stack>
      <Stack style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
        {isValidElement(shown) ? shown : <Text selectable>{shown}</Text>}
      </Stack>
    </Row>
  );
}

/** Labelled values, one to a line. */
export function Facts({ facts }: { facts: (Fact | false | null | undefined)[] }) {
  const labelWidth = widthOfLongestWord(useSay()(joinWordings(facts.map((fact) => fact && fact[0]))));
  return <Stack gap={2}>{facts.map((fact, n) => fact && <Line key={n} fact={fact} labelWidth={labelWidth} />)}</Stack>;
}
