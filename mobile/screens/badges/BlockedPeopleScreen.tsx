import type { Block } from '@slr/contract'
import { Button, Card, EmptyState, Initials, PagedList, Row, Screen } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useBlockedPeople, useBlocking } from '@/hooks/useSafety'
import { useTexts } from '@/hooks/useTexts'
import { safetyTexts } from '@/lang/safety'

interface BlockedPersonProps {
  block: Block
}

const BlockedPerson = ({ block: { person, createdAt } }: BlockedPersonProps) => {
  const t = useTexts(safetyTexts)
  const format = useFormat()
  const { unblock, busy } = useBlocking(person)
  const name = format.person(person)
  return (
    <Card>
      <Row
        left={<Initials person={person} />}
        title={name}
        detail={t('blockedOn', { day: format.dayOf(createdAt) })}
        right={(
          <Button
            small
            needsServer
            variant="secondary"
            label={t('unblock')}
            accessibilityLabel={t('unblockPerson', { name })}
            busy={busy}
            onPress={unblock}
          />
        )}
      />
    </Card>
  )
}

const BlockedPeopleScreen = () => {
  const t = useTexts(safetyTexts)
  const blocks = useBlockedPeople()
  return (
    <Screen title={t('blockedPeople')} scroll={false}>
      <PagedList
        pages={blocks}
        renderItem={(block) => <BlockedPerson block={block} />}
        empty={<EmptyState icon="block" title={t('nobody')} message={t('nobodyHint')} />}
      />
    </Screen>
  )
}

export default BlockedPeopleScreen
