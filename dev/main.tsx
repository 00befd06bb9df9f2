import '../global.css';
import './preview/page.css';
import { createRoot } from 'react-dom/client';

const SHELL_MIN_WIDTH = 820;

async function startPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  const isFramed = window.self !== window.top;
  document.documentElement.classList.toggle('framed', isFramed);

  if (!isFramed && window.innerWidth >= SHELL_MIN_WIDTH) {
    const { PreviewShell } = await import('./preview/shell/PreviewShell');
    root.render(<PreviewShell />);
  } else {
    const { startApp } = await import('./preview/app/startApp');
    await startApp(root);
  }
}

startPreview();
