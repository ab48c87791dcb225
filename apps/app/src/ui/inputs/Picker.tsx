import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Touchable } from '../actions/Touchable';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { arrowKeys } from '../desktop';
import { Row, Stack } from '../layout/Stack';
import { Dialog } from '../overlays/Dialog';
import { Loaded, type Loadable } from '../screen/Loaded';
import { uiText } from '../text';
import { useSay } from '../theme/Preferences';
import { radius, TOUCH_SIZE } from '../theme/tokens';
import type { InputProps, Option } from './input';
import { InputButton } from './InputButton';
import { matchesSearch } from './matchesSearch';
import { SearchInput } from './SearchInput';

export interface SelectOptions<Value extends string> {
  options: readonly Option<Value>[];
  /** Offers "no value" under this name: "All units", "None". */
  blank?: Wording;
}

interface PickerDialogProps<Value extends string> extends Pick<InputProps<Value>, 'label' | 'value' | 'onChange'> {
  options: Loadable<readonly Option<Value>[]>;
  blank?: Wording;
  onSearch?(search: string): void;
  onClose(): void;
}

/** Fixed, so that the search box stays where it is while the matches come and go. */
const LIST_HEIGHT = 420;

export function PickerDialog<Value extends string>({
  label,
  value,
  onChange,
  options,
  blank,
  onSearch,
  onClose,
}: PickerDialogProps<Value>) {
  const { height } = useWindowDimensions();
  const [isSearching, setSearching] = useState(false);

  function search(typed: string) {
    setSearching(typed !== '');
    onSearch?.(typed);
  }

  const row = (option: Omit<Option, 'value'> & { value: Value | null }) => (
    <Touchable
      key={option.value}
      role="radio"
      aria-checked={option.value === (value ?? null)}
      style={{ borderRadius: radius.control }}
      onPress={() => {
        onChange(option.value);
        onClose();
      }}
    >
      <Row padding={2} style={{ minHeight: TOUCH_SIZE }}>
        <Stack grow gap={0}>
          <Text>{option.label}</Text>
          {option.detail ? (
            <Text variant="small" color="muted">
              {option.detail}
            </Text>
          ) : null}
        </Stack>
        {option.value === (value ?? null) && <Icon icon={Check} color="accent" />}
      </Row>
    </Touchable>
  );
  return (
    <Dialog title={label} onClose={onClose}>
      <Stack {...arrowKeys} gap={2}>
        {onSearch && <SearchInput onSearch={search} />}
        <ScrollView
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          style={onSearch && { height: Math.min(LIST_HEIGHT, height / 2) }}
        >
          {blank !== undefined && !isSearching && row({ value: null, label: blank })}
          <Loaded query={options} empty={{ icon: SearchX, tone: 'neutral', title: uiText.noMatch }}>
            {(found) => found.map(row)}
          </Loaded>
        </ScrollView>
      </Stack>
    </Dialog>
  );
}

interface PickerProps extends Pick<InputProps<unknown>, 'label' | 'errorId' | 'disabled' | 'focusRef'> {
  shown: Wording | undefined;
  placeholder?: Wording;
  /** Draws the `PickerDialog` while it is open. */
  children(close: () => void): ReactNode;
}

export function Picker({ children, ...button }: PickerProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <InputButton {...button} icon={ChevronDown} onPress={() => setOpen(true)} />
      {isOpen && children(() => setOpen(false))}
    </>
  );
}

const FEW_OPTIONS = 8;

function LocalPickerDialog<Value extends string>({
  options,
  ...dialog
}: Omit<PickerDialogProps<Value>, 'options'> & SelectOptions<Value>) {
  const say = useSay();
  const [search, setSearch] = useState('');
  const data = options.filter(({ label, detail }) => matchesSearch(say(joinWordings([label, detail])), search));
  return (
    <PickerDialog {...dialog} options={{ data }} onSearch={options.length > FEW_OPTIONS ? setSearch : undefined} />
  );
}

/** A select for a list that is too long to read through. */
export function SearchSelect<Value extends string>(props: InputProps<Value> & SelectOptions<Value>) {
  return (
    <Picker {...props} shown={props.options.find(({ value }) => value === props.value)?.label ?? props.blank}>
      {(close) => <LocalPickerDialog {...props} onClose={close} />}
    </Picker>
  );
}
