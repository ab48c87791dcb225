import { formatDecimal, groupDigits, type Rupiah } from '@cloud-hr/rules/money';
import { formatTime, type LocalTime } from '@cloud-hr/rules/time';
import { useState } from 'react';
import { Text } from '../content/Text';
import { useSay } from '../theme/Preferences';
import type { InputProps } from './input';
import { TextInput, type TextInputOptions } from './TextInput';
import { typedDecimal, typedMoney, typedTime, type Typed } from './typing';

interface ParsedInputProps<Value> extends InputProps<Value>, TextInputOptions {
  show(value: Value): string;
  read(text: string, previous: string): Typed<Value>;
}

/** Keeps half-typed text such as `1,` on screen for as long as it stands for the current value. */
function ParsedInput<Value>({ show, read, value = null, onChange, onBlur, ...input }: ParsedInputProps<Value>) {
  const [typed, setTyped] = useState<Typed<Value>>();
  const shown = value === null ? '' : show(value);
  const text = typed && Object.is(typed.value, value) ? typed.text : shown;
  return (
    <TextInput
      {...input}
      value={text}
      onChange={(next) => {
        const reading = read(next ?? '', text);
        setTyped(reading);
        onChange(reading.value);
      }}
      onBlur={() => {
        if (!Number.isNaN(value)) setTyped(undefined);
        onBlur?.();
      }}
    />
  );
}

export function MoneyInput({ signed, ...input }: InputProps<Rupiah> & { signed?: boolean }) {
  return (
    <ParsedInput
      {...input}
      kind={signed ? 'signed' : 'digits'}
      prefix={<Text color="muted">Rp</Text>}
      show={groupDigits}
      read={typedMoney}
    />
  );
}

export function NumberInput({ signed, ...input }: InputProps<number> & { signed?: boolean }) {
  const say = useSay();
  return (
    <ParsedInput
      {...input}
      kind={signed ? 'signed' : 'decimal'}
      show={(value) => say(formatDecimal(value, 7))}
      read={typedDecimal}
    />
  );
}

export function TimeInput(input: InputProps<LocalTime>) {
  return (
    <ParsedInput
      {...input}
      kind="decimal"
      placeholder={{ id: 'jj.mm', en: 'hh.mm' }}
      show={formatTime}
      read={typedTime}
    />
  );
}
