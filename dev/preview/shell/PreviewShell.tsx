import { useEffect, useState, type ReactElement } from 'react';
import { LAUNCH_EVENT, type LaunchOptions, type PreviewHandle } from '../previewHandle';
import { ExportList } from './ExportList';
import { FaultControls } from './FaultControls';
import './controls.css';
import './shell.css';

declare const __INBOX_URL__: string;

/** The frame's query parameters are the window's, which are then removed as the app's own are. */
const FRAME_URL = window.location.href;
window.history.replaceState(null, '', window.location.pathname);

/** The app in a phone-sized iframe, beside controls for its stand-ins. */
export function PreviewShell(): ReactElement {
  const [handle, setHandle] = useState<PreviewHandle>();

  useEffect(() => {
    const handleLaunch = ({ detail }: CustomEvent<PreviewHandle>): void => {
      window.brushbook = detail;
      setHandle(detail);
    };
    window.addEventListener(LAUNCH_EVENT, handleLaunch);
    return () => window.removeEventListener(LAUNCH_EVENT, handleLaunch);
  }, []);

  function launchApp(options: LaunchOptions): void {
    setHandle(undefined);
    handle?.launchApp(options);
  }

  return (
    <main className="shell">
      <div className="phone">
        <iframe title="Brushbook app" src={FRAME_URL} />
      </div>
      <div className="panel">
        <header>
          <h1>Brushbook</h1>
          <p>Development preview. Data stays in this browser.</p>
        </header>
        <fieldset className="card" disabled={!handle}>
          <h2>Data</h2>
          <div className="actions">
            <button className="primary" onClick={() => launchApp({ data: 'sample' })}>
              Load sample business
            </button>
            <button onClick={() => launchApp({ data: 'generated' })}>Load 5,000 documents</button>
            <button onClick={() => launchApp({ data: 'empty' })}>Erase and reset</button>
            <button onClick={() => launchApp({})}>Relaunch</button>
          </div>
          <p>
            Loading replaces the stored data. Sign-in codes arrive in the{' '}
            <a href={__INBOX_URL__} target="_blank" rel="noreferrer">
              mail inbox
            </a>
            .
          </p>
        </fieldset>
        {handle ? (
          <>
            <FaultControls standIns={handle} />
            <ExportList standIns={handle} />
          </>
        ) : (
          <p role="status">Starting the app…</p>
        )}
      </div>
    </main>
  );
}
