/** Makes the calls of a stand-in fail, run slowly, or stay pending. */
export class Faults {
  isFailing = false;
  delayMs = 0;
  private resumeSignal: Promise<void> | undefined;

  /** Keeps calls pending until the returned function is called, to observe a loading state. */
  pause(): () => void {
    let resume = (): void => undefined;
    this.resumeSignal = new Promise(resolve => {
      resume = resolve;
    });
    return resume;
  }

  /** A stand-in awaits this before it performs `operationName`. */
  async inject(operationName: string): Promise<void> {
    await this.resumeSignal;
    if (this.delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.delayMs));
    }
    if (this.isFailing) {
      throw new Error(`${operationName}: injected failure, isFailing is true`);
    }
  }
}
