export async function backUp(world) {
  world.backups.push(await world.server.backup());
}

/** `how` is 'restore', the command, or 'rollBack', of which nothing tells the server. */
export async function goBack(world, how) {
  world.wasRestored = true;
  await world.server[how](world.random.pick(world.backups));
}

/** As release 1.0.0 left it: with its records, and no trail. */
function forgetTrail(device) {
  const {rows} = device.services.storage;
  const key = `outlet/${device.world.outlet.outletId}/synced`;
  device.stop();
  rows.set(
    key,
    JSON.stringify({...JSON.parse(rows.get(key)), trail: undefined}),
  );
  device.start();
}

/** A restore that some devices, or all, can answer only with their copies of records. */
export async function restoreAfterUpgrade(world) {
  world.devices.filter(() => world.random.chance(70)).forEach(forgetTrail);
  await goBack(world, 'restore');
}
