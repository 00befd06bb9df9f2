/** Takes a JSON `PdfRequest` by POST and responds with the PDF. */
export const PDF_ENDPOINT_PATH = '/__preview/pdf';
