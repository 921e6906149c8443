import { linkPageApi } from '@slr/contract'
import * as pageController from '@/controllers/pageController'
import { route } from './route'

export const pageRoutes = [
  route(linkPageApi.invite, pageController.invite),
  route(linkPageApi.listing, pageController.listing),
  route(linkPageApi.appleLinks, pageController.appleLinks),
  route(linkPageApi.androidLinks, pageController.androidLinks),
]
