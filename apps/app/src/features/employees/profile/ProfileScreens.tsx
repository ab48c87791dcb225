import { useLocalSearchParams } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { api, useCompany, useRead } from '#data';
import { Empty, Loaded, Screen } from '#ui';
import { Profile } from './Profile';
import { text } from './text';

function LoadedProfile({ id, back }: { id: string | null; back?: string }) {
  const employee = useRead(api.employees.get, id ? { id } : null);
  if (employee.data) return <Profile key={id} employee={employee.data} back={back} />;
  return (
    <Screen title={text.profile} back={back}>
      {id ? <Loaded query={employee}>{() => null}</Loaded> : <Empty icon={UserRound} title={text.noOwnRecord} />}
    </Screen>
  );
}

export function EmployeeScreen() {
  return <LoadedProfile id={useLocalSearchParams<{ id: string }>().id} back="/employees" />;
}

export function OwnProfileScreen() {
  return <LoadedProfile id={useCompany().employeeId} />;
}
