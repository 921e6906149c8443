import { pushMessageSchema } from '@slr/contract'
import { installToken } from './installToken'
import { canNotify, onWorkerMessage, startWorker } from './serviceWorker'
import { tapTargetSchema, type GatewayOptions, type PushGateway } from './types'

// Safari refuses a request that no tap led to, so permission that was given is not asked for again.
const isAllowed = async () => Notification.permission === 'granted' || await Notification.requestPermission() === 'granted'

const subscribe = async ({ pushManager }: ServiceWorkerRegistration, applicationServerKey: string) => {
  const attempt = () => pushManager.subscribe({ userVisibleOnly: true, applicationServerKey })
  return JSON.stringify(await attempt().catch(async () => {
    // A subscription made with another key of the server's stands in the way of a new one.
    await (await pushManager.getSubscription())?.unsubscribe()
    return attempt()
  }))
}

/** The browser's gateway: standard Web Push where the operator has turned it on. */
export const createPushGateway = ({ webPushKey }: GatewayOptions): PushGateway => ({
  register: async () => {
    if (!canNotify() || !await isAllowed()) {
      return null
    }
    const [worker, key] = await Promise.all([startWorker(), webPushKey()])
    // A browser with no push service still shows what an open tab receives.
    return key ? subscribe(worker, key).catch(installToken) : installToken()
  },

  onReceive: (listener) => onWorkerMessage('received', (content) => {
    const message = pushMessageSchema.safeParse(content).data
    if (message) {
      listener(message)
    }
  }),

  onOpen: (listener) => {
    const open = (content: unknown) => {
      const target = tapTargetSchema.safeParse(content).data
      if (target) {
        listener(target)
      }
    }
    // A tap with no tab open loads the app with its target in the query.
    open(Object.fromEntries(new URLSearchParams(window.location.search)))
    return onWorkerMessage('opened', open)
  },
})
