/**
 * On a phone, `onLayout` reports a move as well as a resize. react-native-web reports only what its
 * ResizeObserver does, so a list keeps outdated row offsets and mounts ever more rows.
 */
class LayoutObserver extends ResizeObserver {
  private readonly offsetByElement = new Map<HTMLElement, number | null>();
  private frameId = 0;

  constructor(callback: ResizeObserverCallback) {
    super(callback);
    new MutationObserver(() => {
      cancelAnimationFrame(this.frameId);
      this.frameId = requestAnimationFrame(() => this.reportMoves());
    }).observe(document.body, { childList: true, subtree: true });
  }

  override observe(element: HTMLElement, options?: ResizeObserverOptions): void {
    this.offsetByElement.set(element, null);
    super.observe(element, options);
  }

  override unobserve(element: HTMLElement): void {
    this.offsetByElement.delete(element);
    super.unobserve(element);
  }

  override disconnect(): void {
    this.offsetByElement.clear();
    super.disconnect();
  }

  /** Observing an element again makes the browser report it. */
  private reportMoves(): void {
    for (const [element, offset] of this.offsetByElement) {
      if (element.offsetTop !== offset) {
        this.offsetByElement.set(element, element.offsetTop);
        super.unobserve(element);
        super.observe(element);
      }
    }
  }
}

window.ResizeObserver = LayoutObserver;
