export { attachDocuments, detachDocuments } from './attachDocuments'
export { eraseDocuments } from './eraseDocuments'
