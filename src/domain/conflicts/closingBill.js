export function adoptClosingBill() {}
