import { useDependencies } from '../../infrastructure/dependencies';
import { useToast } from '../overlays/ToastProvider';

/** Returns a function that opens a URL in another app, and shows a toast if none can. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { links } = useDependencies();
  const { showError } = useToast();
  return url =>
    links.openUrl(url).catch(error => showError(error, "This phone couldn't open that."));
}
