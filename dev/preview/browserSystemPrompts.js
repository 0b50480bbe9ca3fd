const BANNER_DURATION_MS = 5000;

function showBanner(text) {
  const banner = document.createElement('div');
  banner.className = 'system-banner';
  banner.role = 'status';
  banner.textContent = text;
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Shows a banner wherever a phone would show system UI or open another app. */
export function connectSystemPrompts({links, permissions, review}) {
  function addBanner(service, methodName, getText) {
    const callFake = service[methodName];
    service[methodName] = async (...args) => {
      await callFake(...args);
      showBanner(getText(...args));
    };
  }

  addBanner(review, 'requestReview', () => 'A phone shows its rating prompt');
  addBanner(permissions, 'openSettings', () => 'A phone opens its settings');
  addBanner(links, 'openUrl', url => `A phone opens ${url}`);
}
