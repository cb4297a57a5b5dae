import {changeText} from '../../localization/changes.js';
import {businessTime} from '../calendar.js';
import {isActiveManager} from '../catalogue/roles.js';
import {wasMadeOnDevice} from '../conflicts/holder.js';
import {receiptNumberFor} from '../conflicts/otherReceipts.js';
import {createFormat} from '../format/index.js';
import {saveOrder} from '../orders/save.js';
import {isEditable, isOpen, lockReason} from '../orders/status.js';
import {requireKind} from '../records/kinds.js';
import {withAllotment} from '../splits/allotment.js';
import {
  carriedReader,
  currentSetting,
  recordingReader,
} from './deviceCopies.js';
import {parseOrRefuse, Refusal} from './refusal.js';

// A device that had not yet heard of a demotion still counts that manager as one.
// A cursor from before a restore may count writes that were lost, and so cannot tell.
const wasManager = (staff, cursor, epoch = 0) =>
  isActiveManager(staff) ||
  (staff?.managerUntilSeq > 0 &&
    cursor < Math.max(staff.managerUntilSeq, epoch));

/**
 * The `tx` through which a change reads, asks and writes. `source` is a device's memory or the
 * server's ledger, and is never written to. On the device that makes the change it `isFresh`, and
 * `making` is `{numbers, confirmed}`. Any other run is a replay, with nobody there to ask.
 * A question (`allow`, `askText`, `confirm`) is a refusal: the device asks, and runs it again.
 */
export class Transaction {
  constructor(source, change, {handler, making} = {}) {
    this.source = source;
    this.change = change;
    this.handler = handler;
    this.making = making;
    this.isFresh = Boolean(making);
    // Whether it only asks, so that a refusal undoes nothing that a guest has seen.
    this.isRequest = this.isFresh || !wasMadeOnDevice(this);
    this.at = change.at;
    this.reader = (making ? recordingReader : carriedReader)(source, change);
    this.writes = [];
    this.stockMoves = [];
    this.events = [];
  }

  /** Runs the change's handler. A rescue may do so again, once it has mended the payload. */
  apply() {
    if (!this.staff && !this.handler.needsNoStaff) {
      this.refuse('unknownStaff', changeText.unknownStaff);
    }
    this.handler.apply(this, this.change.payload);
  }

  get(kind, id) {
    const data = this.writeOf(kind, id)?.data ?? this.source.get(kind, id);
    return kind === 'order' && !data?.closed ? withAllotment(data) : data;
  }

  writeOf(kind, id) {
    return this.writes.find(write => write.id === id && write.kind === kind);
  }

  writtenOrders() {
    return this.writes
      .filter(({kind}) => kind === 'order')
      .map(({id, data}) => ({
        before: this.source.get('order', id),
        after: data,
      }));
  }

  order(id) {
    return (
      this.get('order', id) ??
      this.refuse('billMissing', changeText.billMissing)
    );
  }

  /** The order, or the one that it was merged into. */
  heirOf(id) {
    const order = this.order(id);
    return order.status === 'dropped' && order.mergedInto
      ? this.heirOf(order.mergedInto)
      : order;
  }

  editableOrder(id) {
    const order = this.heirOf(id);
    return isEditable(order)
      ? order
      : this.refuse('billLocked', changeText.locked[lockReason(order)]);
  }

  openOrdersAt(tableId) {
    const ids = new Set(this.source.openOrdersAt(tableId).map(({id}) => id));
    this.writes.forEach(({kind, id}) => kind === 'order' && ids.add(id));
    return [...ids]
      .map(id => this.order(id))
      .filter(order => isOpen(order) && order.tableId === tableId);
  }

  setting(key) {
    return this.reader.setting(key);
  }

  /** A catalogue record as the change's device had it. `get` gives the current one. */
  deviceCopy(kind, id) {
    return this.reader.record(kind, id);
  }

  // Only messages use it, so its settings need not travel with the change.
  get format() {
    this.formatOnce ??= createFormat(
      this.source.get('outlet', 'outlet')?.currency,
      new Proxy({}, {get: (_, key) => currentSetting(this.source, key)}),
    );
    return this.formatOnce;
  }

  staffMember(id) {
    return id ? this.get('staff', id) : undefined;
  }

  get staff() {
    return this.staffMember(this.change.staffId);
  }

  /** Who, when and where. The business day is fixed here, so later settings never move a sale. */
  stamp() {
    const approver = this.manager(this.change.approvedBy);
    return {
      at: this.at,
      ...businessTime(
        this.at,
        this.setting('region.timeZone'),
        this.setting('region.dayStart'),
      ),
      staffId: this.staff?.id ?? null,
      staffName: this.staff?.name ?? null,
      approverId: approver?.id ?? null,
      approverName: approver?.name ?? null,
      deviceId: this.change.deviceId ?? null,
    };
  }

  manager(id) {
    const staff = this.staffMember(id);
    return wasManager(staff, this.change.cursor, this.source.epoch)
      ? staff
      : undefined;
  }

  /** Decides once and writes it into the payload, so that every replay decides the same. */
  decide(field, choose) {
    const {payload} = this.change;
    if (payload[field] === undefined) {
      payload[field] = choose() ?? null;
    }
    return payload[field];
  }

  derivedId(suffix) {
    return `${this.change.id}.${suffix}`;
  }

  refuse(code, message, question) {
    throw new Refusal(code, message, question);
  }

  /** Ends a rescue that can keep nothing. The change is then reported to the manager. */
  giveUp() {
    this.refuse('notRescued');
  }

  parse(schema, input) {
    return parseOrRefuse(schema, input);
  }

  /** A manager made the change, or approved it. */
  get hasManager() {
    const {staffId, approvedBy} = this.change;
    return Boolean(this.manager(staffId) ?? this.manager(approvedBy));
  }

  requireManager(title) {
    if (!this.hasManager) {
      const question = {kind: 'manager', title};
      this.refuse('needsManager', changeText.needsManager(title), question);
    }
  }

  allow(settingKey, title) {
    const who = this.setting(settingKey);
    if (who === 'nobody') {
      this.refuse('notAllowed', changeText.notAllowed(title));
    }
    if (who === 'manager') {
      this.requireManager(title);
    }
  }

  askText(field, prompt) {
    const text = this.change.payload[field];
    const isMissing = prompt.optional
      ? this.isFresh && text === undefined
      : !text;
    if (isMissing) {
      const question = {...prompt, kind: 'text', field};
      this.refuse('needsText', changeText.needsText(prompt.label), question);
    }
    return text ?? '';
  }

  confirm(name, prompt) {
    if (this.isFresh && !this.making.confirmed?.includes(name)) {
      const question = {...prompt, kind: 'confirm', name};
      this.refuse(
        'needsConfirmation',
        prompt.message ?? prompt.title,
        question,
      );
    }
  }

  put(kind, data) {
    requireKind(kind);
    const earlier = this.writeOf(kind, data.id);
    if (earlier) {
      earlier.data = data;
    } else {
      this.writes.push({kind, id: data.id, data});
    }
    return data;
  }

  save(order) {
    return saveOrder(this, order);
  }

  moveStock(productId, delta) {
    this.stockMoves.push({productId, delta});
  }

  takeReceiptNumber(order) {
    return receiptNumberFor(this, order, this.takeNumber('receiptNumber'));
  }

  takeCallNumber() {
    return this.takeNumber('callNumber') ?? null;
  }

  takeNumber(field) {
    if (this.isFresh) {
      this.change[field] = this.making.numbers[field];
    }
    return this.change[field];
  }

  emit(event) {
    this.events.push(event);
  }

  outcome() {
    const {writes, stockMoves, events} = this;
    return {writes, stockMoves, events};
  }
}
