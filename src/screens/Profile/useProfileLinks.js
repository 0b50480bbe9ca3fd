import {APP_VERSION, FEEDBACK_ADDRESS} from '../../constants/storeListing';
import {useConfirm} from '../../context/ConfirmContext';
import {useServices} from '../../context/ServicesContext';
import {useStoreListing} from '../../hooks/useStoreListing';

const FEEDBACK_SUBJECT = `Pitchline ${APP_VERSION} feedback`;
const FEEDBACK_URL = `mailto:${FEEDBACK_ADDRESS}?subject=${encodeURIComponent(FEEDBACK_SUBJECT)}`;

/** Opens the mail app and the store. If that fails, a dialog gives another way. */
export function useProfileLinks() {
  const {links} = useServices();
  const confirm = useConfirm();
  const {name, pageUrl, subscriptionsUrl} = useStoreListing();

  function openUrl(url, fallback) {
    links
      .openUrl(url)
      .catch(() =>
        confirm({...fallback, confirmLabel: 'OK', cancelLabel: null}),
      );
  }

  return {
    composeFeedback: () =>
      openUrl(FEEDBACK_URL, {
        title: 'No mail app found',
        message: `We would still love to hear from you. Write to ${FEEDBACK_ADDRESS}`,
      }),
    openStorePage: () =>
      openUrl(pageUrl, {
        title: 'The store did not open',
        message: `Search for Pitchline in ${name} to find us.`,
      }),
    openSubscriptions: () =>
      openUrl(subscriptionsUrl, {
        title: 'The store did not open',
        message: `To change or cancel Premium, open your account in ${name} and choose Subscriptions.`,
      }),
  };
}
