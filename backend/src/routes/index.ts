import { accountRoutes } from './accountRoutes'
import { agreementRoutes } from './agreementRoutes'
import { authRoutes } from './authRoutes'
import { badgeRoutes } from './badgeRoutes'
import { chatRoutes } from './chatRoutes'
import { dealRoutes } from './dealRoutes'
import { documentRoutes } from './documentRoutes'
import { inviteRoutes } from './inviteRoutes'
import { listingRoutes } from './listingRoutes'
import { loanRoutes } from './loanRoutes'
import { notificationRoutes } from './notificationRoutes'
import { ownAccountRoutes } from './ownAccountRoutes'
import { pageRoutes } from './pageRoutes'
import { payToRoutes } from './payToRoutes'
import { proRoutes } from './proRoutes'
import { rentalRoutes } from './rentalRoutes'
import { safetyRoutes } from './safetyRoutes'
import { staffRoutes } from './staffRoutes'
import { userRoutes } from './userRoutes'

/** Every route of the API and the pages. */
export const routes = [
  ...accountRoutes,
  ...agreementRoutes,
  ...authRoutes,
  ...badgeRoutes,
  ...chatRoutes,
  ...dealRoutes,
  ...documentRoutes,
  ...inviteRoutes,
  ...listingRoutes,
  ...loanRoutes,
  ...notificationRoutes,
  ...ownAccountRoutes,
  ...pageRoutes,
  ...payToRoutes,
  ...proRoutes,
  ...rentalRoutes,
  ...safetyRoutes,
  ...staffRoutes,
  ...userRoutes,
]
