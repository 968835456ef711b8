/** A phone prints from a web view of its own, which the server's policy does not reach. */
export const PRINT_POLICY = `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`;
