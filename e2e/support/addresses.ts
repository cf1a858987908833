export const API_PORT = 18080;
export const MODEL_PROVIDER_PORT = 18090;
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 15173);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
