export const SAMPLE_SERVER_PORT = 8095;
