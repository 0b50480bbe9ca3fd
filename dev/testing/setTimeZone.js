import {runInThisContext} from 'node:vm';

// Jest gives tests a copy of `process.env`, and only the original changes the time zone.
const hostEnvironment = runInThisContext('process.env');
const initialTimeZone = hostEnvironment.TZ;

/** @param {string} timeZone An IANA name. Call `restoreTimeZone` after the test. */
export function setTimeZone(timeZone) {
  hostEnvironment.TZ = timeZone;
}

export function restoreTimeZone() {
  if (initialTimeZone === undefined) {
    delete hostEnvironment.TZ;
  } else {
    hostEnvironment.TZ = initialTimeZone;
  }
}
