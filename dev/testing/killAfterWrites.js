const WRITE_METHODS = {
  files: [
    'writeBytes',
    'appendBytes',
    'overwriteStart',
    'copyFile',
    'moveDirectory',
    'remove',
  ],
  storage: ['setMany', 'removeMany'],
};

/**
 * Simulates a process that is killed after `writeCount` writes: later ones never run or settle.
 * @returns {{services: object, isKilled: () => boolean}} `services` shares its data with the original.
 */
export function killAfterWrites(originalServices, writeCount) {
  let remainingCount = writeCount;
  const services = {...originalServices};
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    const original = originalServices[serviceName];
    services[serviceName] = {...original};
    for (const name of methodNames) {
      services[serviceName][name] = (...args) =>
        remainingCount-- > 0 ? original[name](...args) : new Promise(() => {});
    }
  }
  return {services, isKilled: () => remainingCount < 0};
}
