import { useEffect, useReducer } from 'react';
import { createRoot } from 'react-dom/client';

import type { createFakeBilling } from './fakeBilling';
import type { createFakeNotifications } from './fakeNotifications';
import { OPTION_VALUES, type PreviewOptions } from './previewOptions';

interface Preview {
  options: PreviewOptions;
  billing: ReturnType<typeof createFakeBilling>;
  notifications: ReturnType<typeof createFakeNotifications>;
}

const PANEL_ID = 'preview-controls';
const REFRESH_INTERVAL_MS = 1000;
const PANEL_CSS = `
#${PANEL_ID} { position: fixed; top: 12px; right: 12px; z-index: 99999; width: 190px; max-height: 90vh; overflow: auto; padding: 12px;
  border: 1px solid #8884; border-radius: 12px; color-scheme: light dark; background: Canvas; color: CanvasText; font: 13px system-ui }
#${PANEL_ID} :is(label, button) { display: grid; gap: 4px; width: 100%; margin-top: 10px }
@media (max-width: 1100px) { #${PANEL_ID}:not([open]) { display: none } }`;

function PreviewControls({ options, billing, notifications }: Preview) {
  // The stand-ins hold plain mutable state, so the panel polls it.
  const [, refreshPanel] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function setOption(name: string, value: string) {
    Object.assign(options, { [name]: value });
    refreshPanel();
    if (name === 'data') location.assign('/');
    // Simulates returning from the system settings.
    if (name === 'notifications') document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <>
      <style>{PANEL_CSS}</style>
      <summary>Preview controls</summary>
      {Object.entries(OPTION_VALUES).map(([name, values]) => (
        <label key={name}>
          {name}
          <select
            value={options[name as keyof typeof OPTION_VALUES]}
            onChange={({ target }) => setOption(name, target.value)}
          >
            {values.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={() => billing.setSubscribed(!options.isPro)}>
        {options.isPro ? 'Lapse Pro' : 'Approve Pro'}
      </button>
      {notifications.listRequests().map(({ identifier, reminderId, title, timestamp }) => (
        <button key={identifier} onClick={() => notifications.tapNotification(reminderId)}>
          Fire and tap “{title}” ({new Date(timestamp).toLocaleString()})
        </button>
      ))}
    </>
  );
}

export function openPreviewControls(): void {
  document.getElementById(PANEL_ID)?.setAttribute('open', '');
}

export function mountPreviewControls(preview: Preview): void {
  const panel = Object.assign(document.createElement('details'), {
    id: PANEL_ID,
    open: new URLSearchParams(location.search).has('controls'),
  });
  document.body.append(panel);
  createRoot(panel).render(<PreviewControls {...preview} />);
}
