const TIME_SLICE_MS = 20;

let sliceStartMs = 0;

/** Await this between small steps of a long task. It lets input and rendering run every 20 ms. */
export async function yieldToEventLoop(): Promise<void> {
  if (Math.abs(Date.now() - sliceStartMs) >= TIME_SLICE_MS) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  }
}
