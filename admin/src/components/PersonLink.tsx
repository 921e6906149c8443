import { Link } from '@mui/material'
import { Link as RouterLink } from 'react-router'
import type { Profile } from '@slr/contract'
import { productTexts } from '@slr/lang'
import { useTexts } from '@/hooks/useTexts'

interface PersonLinkProps {
  person: Profile
}

/** A username that leads to the account. */
export const PersonLink = ({ person }: PersonLinkProps) => {
  const t = useTexts(productTexts)
  if (person.deleted) {
    return <>{person.username && `@${person.username} `}<em>{t('deletedUser')}</em></>
  }
  return (
    <Link component={RouterLink} to={`/people/${person.id}`} onClick={(event) => event.stopPropagation()}>
      {person.username ? `@${person.username}` : person.id}
    </Link>
  )
}
