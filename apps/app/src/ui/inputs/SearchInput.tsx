import type { Wording } from '@cloud-hr/rules/text';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useState } from 'react';
import { Icon } from '../content/Icon';
import { commonText } from '../text';
import { ToolbarContext } from './input';
import { TextInput } from './TextInput';

const PAUSE_MS = 200;

interface SearchInputProps {
  label?: Wording;
  initial?: string;
  /** Called when typing pauses. */
  onSearch(search: string): void;
}

export function SearchInput({ label = commonText.search, initial = '', onSearch }: SearchInputProps) {
  const [typed, setTyped] = useState<string>();
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    if (typed === undefined) return;
    const timer = setTimeout(() => search(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <ToolbarContext value>
      <TextInput
        label={label}
        placeholder={label}
        prefix={<Icon icon={Search} size={18} />}
        value={typed ?? initial}
        onChange={(text) => setTyped(text ?? '')}
      />
    </ToolbarContext>
  );
}
