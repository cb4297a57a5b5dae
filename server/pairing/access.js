import {kindOf} from '../../src/domain/records/kinds.js';
import {pairingText} from '../../src/localization/pairing.js';
import {ApiError} from '../http/errors.js';

/** The route option that lets a paired device in. A route without it is the owner's. */
export const FOR_PAIRED = {config: {isForPaired: true}};

export const OWNER_ONLY = {code: 'ownerOnly', message: pairingText.ownerOnly};

export const ownerOnly = () =>
  new ApiError(403, OWNER_ONLY.code, OWNER_ONLY.message);

export function requireAccess({session, routeOptions}) {
  if (session.isPaired && !routeOptions.config.isForPaired) {
    throw ownerOnly();
  }
}

// These come up in any shift, and alter one field of the stored record: sold out, or wrong PINs.
const KIND_TOUCHED_BY = new Map([
  ['product.setAvailable', 'product'],
  ['staff.pinFailed', 'staff'],
  ['staff.pinPassed', 'staff'],
]);

/** Judged by what a change writes, so that no kind of change is a way round the admin routes. */
export const pairedMayWrite = ({type, deviceId}, {kind, id}) =>
  !kindOf(kind).isAdminData ||
  kind === KIND_TOUCHED_BY.get(type) ||
  (kind === 'device' && id === deviceId);
