import {format} from 'date-fns';
import {getGraceEndMs} from '../../domain/entitlement/entitlementRules';

const formatDate = date => format(date, 'd MMM yyyy');

function describeOffline(entitlement, now) {
  if (!entitlement.premium) {
    return 'The store is out of reach. If you subscribe, Premium returns when you are back online.';
  }
  return now < new Date(entitlement.expiresAt)
    ? 'The store is out of reach. Premium stays on.'
    : `The store is out of reach. Go online by ${formatDate(getGraceEndMs(entitlement))} to keep Premium.`;
}

function describePlan(entitlement, now) {
  const {premium, inTrial, isExpiryEstimated} = entitlement;
  if (!premium) {
    return {title: 'Free plan', detail: 'Pitch detection, tuner and metronome'};
  }
  const expiry = new Date(entitlement.expiresAt);
  if (inTrial) {
    return {title: 'Premium trial', detail: `Free until ${formatDate(expiry)}`};
  }
  return {
    title: 'Premium',
    detail:
      isExpiryEstimated || expiry <= now
        ? 'Every feature is unlocked'
        : `Paid until ${formatDate(expiry)}`,
  };
}

/**
 * @param {import('../../domain/entitlement/entitlementRules').Entitlement} entitlement
 * @param {Date} now
 * @returns {{title: string, detail: string, offlineMessage: string | null}}
 */
export function describeSubscription(entitlement, now) {
  return {
    ...describePlan(entitlement, now),
    offlineMessage: entitlement.isOffline
      ? describeOffline(entitlement, now)
      : null,
  };
}
