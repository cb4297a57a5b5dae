import {isActiveManager} from '../../src/domain/catalogue/roles.js';
import {serverText} from '../../src/localization/server.js';
import {ApiError} from '../http/errors.js';
import {putWhole} from '../records/auditTrail.js';
import {checkRecords, writesAlongWithOutlet} from './checkRecords.js';

async function requireManager(ledger, staffId) {
  const staff = await ledger.read('staff', staffId);
  if (!staff || !isActiveManager(staff)) {
    throw new ApiError(403, 'managersOnly', serverText.managersOnly);
  }
}

/** Notes when someone stopped being a manager, so that their earlier offline approvals count. */
function withManagerUntil(ledger, staff) {
  const before = ledger.get('staff', staff.id) ?? {};
  const stepsDown = isActiveManager(before) && !isActiveManager(staff);
  return stepsDown ? {...staff, managerUntilSeq: ledger.seq + 1} : staff;
}

/** An admin write: all of the records are saved, or none. Returns their rows. */
export async function saveRecords(ledger, {kind, staffId, deviceId, ...sent}) {
  if (staffId) {
    await requireManager(ledger, staffId);
  }
  const records = await checkRecords(ledger, kind, sent.records);
  const along =
    kind === 'outlet' ? await writesAlongWithOutlet(ledger, records[0]) : [];
  await ledger.load([
    ...records.map(({id}) => [kind, id]),
    ...along.map(([itsKind, {id}]) => [itsKind, id]),
  ]);
  // The trail gets the records as cleaned, since those that were sent may hold a plain PIN.
  const by = {deviceId, staffId};
  const saved =
    kind === 'staff'
      ? records.map(staff => withManagerUntil(ledger, staff))
      : records;
  const entries = [
    ...putWhole(ledger, kind, saved, by),
    ...along.flatMap(([itsKind, data]) =>
      putWhole(ledger, itsKind, [data], by),
    ),
  ];
  return entries.map(entry => ledger.row(entry));
}
