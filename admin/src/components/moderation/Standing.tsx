import VerifiedUser from '@mui/icons-material/VerifiedUser'
import { Stack } from '@mui/material'
import type { StaffUser } from '@slr/contract'
import { badgeTexts } from '@slr/lang'
import { Pill } from '@/components/Pill'
import { useTexts } from '@/hooks/useTexts'
import { moderationTexts } from '@/lang/moderation'

interface StandingProps {
  user: StaffUser
}

/** An account's badge, role and suspension. */
export const Standing = ({ user }: StandingProps) => {
  const t = useTexts(moderationTexts)
  const badgeName = useTexts(badgeTexts)
  return (
    <Stack direction="row" spacing={1} sx={{ alignItems: 'center', height: 1 }}>
      {user.identityVerified && <Pill label={badgeName('identityVerified')} tone="active" icon={<VerifiedUser />} />}
      {user.reviewer && <Pill label={t('reviewer')} tone="neutral" />}
      {user.suspendedAt && <Pill label={t('suspended')} tone="bad" />}
    </Stack>
  )
}
