const FRAME_STYLE =
  'position:absolute;inset:0;z-index:10000;display:flex;flex-direction:column;background:#fff';

function getSameOriginUrl(frame) {
  try {
    return frame.contentWindow.location.href;
  } catch {
    return '';
  }
}

/** Shows the consent page in a frame until it redirects to `redirectUri` or is dismissed. */
function openAuthSession(url, redirectUri) {
  const container = document.createElement('div');
  const dismissButton = document.createElement('button');
  const frame = document.createElement('iframe');
  container.style.cssText = FRAME_STYLE;
  dismissButton.textContent = 'Close browser';
  dismissButton.style.cssText = 'height:44px;border:0';
  frame.title = 'GitHub consent';
  frame.style.cssText = 'flex:1;border:0';
  frame.src = url;
  container.append(dismissButton, frame);
  document.getElementById('root').append(container);

  return new Promise(resolve => {
    dismissButton.onclick = () => resolve(null);
    frame.onload = () => {
      const currentUrl = getSameOriginUrl(frame);
      if (currentUrl.startsWith(redirectUri)) {
        resolve(currentUrl);
      }
    };
  }).finally(() => container.remove());
}

/** Records `openedUrls`. Under automation it opens no tab. */
export function createBrowserStandIn() {
  const openedUrls = [];
  return {
    openedUrls,
    openAuthSession,
    async openUrl(url) {
      openedUrls.push(url);
      if (!navigator.webdriver) {
        window.open(url, '_blank', 'noopener');
      }
    },
  };
}
