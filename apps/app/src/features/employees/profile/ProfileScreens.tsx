import { api, RecordScreen, useCompany, useRead } from '#data';
import { Loaded, Screen } from '#ui';
import { Profile } from './Profile';
import { text } from './text';

export function EmployeeScreen() {
  return (
    <RecordScreen read={api.employees.get} title={text.profile} back="/employees">
      {(employee) => <Profile key={employee.id} employee={employee} back="/employees" />}
    </RecordScreen>
  );
}

export function OwnProfileScreen() {
  const { employeeId: id } = useCompany();
  const own = useRead(api.employees.get, id ? { id } : null);
  if (own.data) return <Profile employee={own.data} />;
  return (
    <Screen title={text.profile}>
      <Loaded query={own}>{() => null}</Loaded>
    </Screen>
  );
}
