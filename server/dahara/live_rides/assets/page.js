const REFRESH_INTERVAL_MS = 10000;

/** Replaces the content with the server's current rendering. */
async function refreshPage() {
  const main = document.querySelector('main');
  if (document.hidden || main.hasAttribute('data-final')) return;
  const warning = document.getElementById('disconnected');
  try {
    const response = await fetch(location.href, {
      signal: AbortSignal.timeout?.(REFRESH_INTERVAL_MS),
    });
    // A 404 carries the page of a revoked link.
    if (!response.ok && response.status !== 404) throw new Error(`HTTP ${response.status}`);
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    const nextMain = page.querySelector('main');
    // Replacing equal content would reset the focus and a text selection.
    if (nextMain.outerHTML !== main.outerHTML) main.replaceWith(nextMain);
    warning.hidden = true;
  } catch {
    warning.hidden = false;
  }
}

setInterval(refreshPage, REFRESH_INTERVAL_MS);
document.addEventListener('visibilitychange', refreshPage);
window.addEventListener('online', refreshPage);
