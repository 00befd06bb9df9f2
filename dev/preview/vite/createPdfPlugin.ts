import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { z } from 'zod';
import { PAPER_SIZES } from '../../../src/shared/domain/paper.ts';
import { PDF_ENDPOINT_PATH } from '../pdfEndpoint.ts';
import { PdfPrinter } from './PdfPrinter.ts';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost|\[::1\]):\d+$/;

const pdfRequestSchema = z.object({ html: z.string(), paperSize: z.enum(PAPER_SIZES) });

function isSameOriginLoopbackPost({ method, headers, socket }: IncomingMessage): boolean {
  return (
    method === 'POST' &&
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST_PATTERN.test(headers.host ?? '') &&
    headers.origin === `http://${headers.host}`
  );
}

function sendError(response: ServerResponse, statusCode: number, message: string): void {
  response.writeHead(statusCode, { 'Content-Type': 'text/plain' }).end(message);
}

function mountEndpoint(server: ViteDevServer | PreviewServer): void {
  const printer = new PdfPrinter();
  server.httpServer?.on('close', () => printer.closeBrowser());
  server.middlewares.use(PDF_ENDPOINT_PATH, async (request, response) => {
    if (!isSameOriginLoopbackPost(request)) {
      sendError(response, 403, 'expected a same-origin POST from a loopback address');
      return;
    }
    try {
      const { html, paperSize } = pdfRequestSchema.parse(await json(request));
      const pdf = await printer.printPdf(html, paperSize);
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      const isBadRequest = error instanceof z.ZodError || error instanceof SyntaxError;
      server.config.logger.error(`${PDF_ENDPOINT_PATH}: ${error}`);
      sendError(response, isBadRequest ? 400 : 500, String(error));
    }
  });
}

/** Serves the PDF endpoint from both `vite` and `vite preview`. */
export function createPdfPlugin(): Plugin {
  return {
    name: 'brushbook:pdf',
    configureServer: mountEndpoint,
    configurePreviewServer: mountEndpoint,
  };
}
