import { once } from 'node:events'
import { connect, createServer, type AddressInfo, type Socket } from 'node:net'
import { pipeline } from 'node:stream'

/** A port on loopback that leads to the one given to `leadTo`, and until then nowhere. It stands in for a network that can be cut. */
export const openLine = async () => {
  const sockets = new Set<Socket>()
  let target: number | undefined
  const server = createServer((socket) => {
    if (target === undefined) {
      socket.resetAndDestroy()
      return
    }
    sockets.add(socket)
    pipeline(socket, connect(target, '127.0.0.1'), socket, () => sockets.delete(socket))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const cut = () => {
    target = undefined
    sockets.forEach((socket) => socket.destroy())
  }
  return {
    port: (server.address() as AddressInfo).port,
    leadTo: (url: string) => {
      target = Number(new URL(url).port)
    },
    cut,
    stop: () => {
      cut()
      server.close()
    },
  }
}
