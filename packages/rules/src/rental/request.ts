import type { DocumentKind } from '@slr/contract'

/** The required kinds of document that none of the given ones covers. */
export const missingDocuments = <Kind extends DocumentKind>(required: readonly Kind[], given: readonly DocumentKind[]) =>
  required.filter((kind) => !given.includes(kind))
