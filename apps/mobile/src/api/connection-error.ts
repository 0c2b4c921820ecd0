/** The request got no usable response, so it is unknown whether the server processed it. */
export class ConnectionError extends Error {}
