import { userApi } from '@slr/contract'
import * as userController from '@/controllers/userController'
import { route } from './route'

export const userRoutes = [
  route(userApi.usernameAvailable, userController.usernameAvailable),
  route(userApi.search, userController.search),
  route(userApi.trackRecord, userController.trackRecord),
  route(userApi.operator, userController.operator),
  route(userApi.me, userController.me),
  route(userApi.update, userController.editProfile),
]
