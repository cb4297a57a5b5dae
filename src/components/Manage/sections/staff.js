import Button from 'common/controls/Button';
import Badge from 'common/display/Badge';
import Banner from 'common/display/Banner';
import FormPicker from 'common/form/FormPicker';
import FormToggle from 'common/form/FormToggle';
import {ROLES} from 'domain/catalogue/roles';
import {readPin} from 'domain/catalogue/schemas';
import {readTypedRecord} from 'domain/catalogue/typedRecord';
import {UNLOCKED} from 'domain/staff/lockout';
import {manageText} from 'localization/manage';
import {staffText} from 'localization/staff';
import {unlockStaff} from 'store/admin/sagas';
import {useFlow, useRecord} from 'store/hooks';
import FormPin from 'widgets/fields/FormPin';
import {useLockCountdown} from 'widgets/staff/useLockCountdown';
import NameField from '../fields/NameField';

const text = manageText.staff;
const ROLE_OPTIONS = ROLES.map(role => ({
  value: role,
  label: staffText.roles[role],
}));

function LockBadge({record}) {
  const lock = useLockCountdown(record);
  return lock ? <Badge tone="red" icon="lock" title={lock} /> : null;
}

function Unlock({staffId}) {
  const run = useFlow();
  const lock = useLockCountdown(useRecord('staff', staffId));
  return lock ? (
    <Banner icon="lock" message={text.locked}>
      <Button title={text.unlock} onPress={() => run(unlockStaff, staffId)} />
    </Banner>
  ) : null;
}

function Fields({form, record, isNew}) {
  return (
    <>
      {isNew ? null : <Unlock staffId={record.id} />}
      <NameField form={form} isNew={isNew} next="pin" autoCapitalize="words" />
      <FormPin
        form={form}
        name="pin"
        label={isNew ? text.pin : staffText.newPin}
        hint={isNew ? undefined : text.keepPin}
      />
      <FormPicker
        form={form}
        name="role"
        label={text.role}
        hint={text.roleHint}
        options={ROLE_OPTIONS}
      />
      <FormToggle form={form} name="active" label={text.active} />
    </>
  );
}

function read({pin, ...values}, {list, settings}) {
  const keepsPin = pin === '' && list('staff').some(({id}) => id === values.id);
  return keepsPin
    ? readTypedRecord('staff', values)
    : readTypedRecord(
        'staff',
        {...values, ...UNLOCKED, pin},
        {pin: typed => readPin(typed, settings['staff.pinLength'])},
      );
}

export const staff = {
  kind: 'staff',
  text,
  icon: 'users',
  Status: LockBadge,
  Fields,
  describe: ({role, active}) => ({
    subtitle: staffText.roles[role],
    badge: !active && text.inactive,
  }),
  valuesOf: ({name = '', role = 'cashier', active = true}) => ({
    name,
    pin: '',
    role,
    active,
  }),
  read,
};
