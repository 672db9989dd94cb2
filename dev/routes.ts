/** Paths that the preview's server adds to Vite. */
export const API_PROXY_PATH = '/api';
export const MAILS_PATH = '/preview/mails';
export const PDF_RENDERER_PATH = '/preview/pdf';
