import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { Columns } from '../layout/Stack';
import { Button } from './Button';
import type { Action } from './Touchable';

/** No and yes side by side, under what is being decided. */
export function DecisionButtons({ no, yes }: { no: Action; yes: Action }) {
  return (
    <Columns minWidth={100} gap={2}>
      <Button danger icon={X} {...no} />
      <Button variant="primary" icon={Check} {...yes} />
    </Columns>
  );
}
