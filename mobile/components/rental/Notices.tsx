import { daysBetween } from '@slr/rules'
import { RestraintNotice } from '@/components/badges'
import { ShareLinkPanel } from '@/components/listing/ShareLinkPanel'
import { Notice, Section } from '@/components/ui'
import { useRentalWords } from '@/hooks/useRentalWords'
import { useTexts } from '@/hooks/useTexts'
import { questionTexts, turnTexts } from '@/lang/rentalSteps'
import type { RentalProps } from './parts'

/** What a person should know before anything else: how it ended, that it is late, or what approving would do. */
export const Notices = ({ rental }: RentalProps) => {
  const { t, other, format } = useRentalWords(rental)
  const turn = useTexts(turnTexts)
  const question = useTexts(questionTexts)
  const { outcome, datesTaken, offered, step, closingNote, late, endDate, today, rivals, stillOut, open, invite, title } = rental
  const declined = datesTaken ? 'datesTaken' : offered ? 'offerDeclined' : 'declined'
  const endings = { declined, cancelled: 'cancelled', expired: step === 'requested' ? 'expired' : 'expiredUnpaid' } as const
  const ending = outcome && turn(endings[outcome])
  return (
    <>
      <RestraintNotice deal={rental} other={other} />
      {ending && !rental.restraints?.some(({ ended }) => ended) && (
        <Notice tone="neutral" title={closingNote && ending} message={closingNote || ending} />
      )}
      {late && <Notice tone="bad" message={turn('late', { count: daysBetween(endDate, today), date: format.day(endDate) })} />}
      {stillOut && <Notice tone="bad" message={question('stillOut')} />}
      {!!rivals && <Notice tone="waiting" icon="event-busy" message={question('rivals', { count: rivals })} />}
      {open && other?.deleted && <Notice tone="neutral" message={turn('otherLeft')} />}
      {invite && <Section title={t('sendLink')} icon="link"><ShareLinkPanel url={invite.url} message={title} /></Section>}
    </>
  )
}
