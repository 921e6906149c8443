import { serveThread } from '../thread'
import { drawDocument } from './drawDocument'

serveThread(drawDocument)
