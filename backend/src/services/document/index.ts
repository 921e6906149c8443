export { attachDocuments, detachDocuments } from './attachDocuments'
