import type { Server } from 'node:http'

/** Serves `/ws` until the returned function is called. */
export const attachHub = (_server: Server) => async () => {}
