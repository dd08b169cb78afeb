/** The version in the stores. Every request carries it, so that the server can ask for an update. */
export const APP_VERSION = '2.0.0';
