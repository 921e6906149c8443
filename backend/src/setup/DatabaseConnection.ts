import type { Duplex } from 'node:stream'
import { Connection } from 'mongodb/lib/cmap/connection.js'

/**
 * The driver's connection, mended. Version 7.10 waits for ever for `drain` after writing to a socket that is closing,
 * as happens when a database member dies. Woken, it finds the connection closed, and retries or fails as it should.
 */
export class DatabaseConnection extends Connection {
  constructor(socket: Duplex, options: object) {
    super(socket, options)
    socket.once('close', () => socket.emit('drain'))
  }
}
