import { useSyncExternalStore, type ReactElement } from 'react';
import type { StandIns } from '../../standIns/createStandIns';
import type { ExportedFile, ExportRecord } from '../../standIns/FakeExporter';

const ACTION_LABELS = { share: 'Shared', print: 'Printed', save: 'Saved' };

function openFile({ bytes, mimeType }: ExportedFile): void {
  const type = mimeType.startsWith('text/') ? 'text/plain;charset=utf-8' : mimeType;
  window.open(URL.createObjectURL(new Blob([bytes], { type })));
}

function ExportRow({
  record: { action, subject, message, file },
}: {
  record: ExportRecord;
}): ReactElement {
  return (
    <li>
      <div className="row">
        <span>
          <b>{ACTION_LABELS[action]}</b> {file?.name ?? subject}
        </span>
        {file && (
          <button aria-label={`Open ${file.name}`} onClick={() => openFile(file)}>
            Open
          </button>
        )}
      </div>
      {message && (
        <details>
          <summary>Message</summary>
          {message}
        </details>
      )}
    </li>
  );
}

export function ExportList({
  standIns: { exporter, links },
}: {
  standIns: StandIns;
}): ReactElement {
  const records = useSyncExternalStore(exporter.exportEvents.subscribe, () => exporter.exports);
  const lastUrl = useSyncExternalStore(links.openEvents.subscribe, () => links.openedUrls.at(-1));

  return (
    <section className="card">
      <h2>Shared, printed and saved</h2>
      {records.length === 0 && <p>Share a quote in the app, and its PDF appears here.</p>}
      <ul>{records.map((record, index) => <ExportRow key={index} record={record} />).reverse()}</ul>
      {lastUrl && (
        <p>
          Last opened link:{' '}
          <a href={lastUrl} target="_blank" rel="noreferrer">
            {lastUrl}
          </a>
        </p>
      )}
    </section>
  );
}
