import { useState } from 'react'
import { REVIEW_RETENTION_DAYS } from '@slr/rules'
import { NameDialog } from '@/components/account/NameDialog'
import { AttachmentPicker } from '@/components/attachments'
import { IdentityPitch } from '@/components/badges/IdentityPitch'
import { PagePreview } from '@/components/badges/PagePreview'
import { StatusPill, VerificationStatus } from '@/components/badges/VerificationStatus'
import { Button, Card, Divider, Notice, Pending, Row, Screen, Section } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { takesDocuments, useIdentity, useIdentityPages } from '@/hooks/useVerification'
import { verificationTexts } from '@/lang/badges'

const IdentityVerificationScreen = () => {
  const t = useTexts(verificationTexts)
  const { displayName: name } = useUser()
  const identity = useIdentity()
  const { uploads, looking, setLooking, send, busy } = useIdentityPages()
  const [naming, setNaming] = useState(false)
  const verification = identity.data

  if (!verification) {
    return <Screen title={t('identity')}><Pending query={identity} /></Screen>
  }
  const { status } = verification
  const open = takesDocuments(verification)

  if (open && looking) {
    const buttons = (
      <>
        <Button needsServer label={t('send')} busy={busy} onPress={send} />
        <Button small variant="text" label={t('changePages')} onPress={() => setLooking(false)} />
      </>
    )
    return (
      <Screen key="look" title={t('look')} footer={buttons}>
        <Notice icon="visibility" message={t('lookHint', { name })} />
        {uploads.items.map((item, index) => <PagePreview key={item.key} item={item} label={`${t('page')} ${index + 1}`} />)}
      </Screen>
    )
  }

  const ready = name !== '' && uploads.ids.length > 0 && !uploads.pending
  return (
    <Screen
      title={t('identity')}
      onRefresh={identity.refetch}
      footer={open && <Button label={t('look')} disabled={!ready} onPress={() => setLooking(true)} />}
    >
      {status === 'none' ? (
        <IdentityPitch />
      ) : (
        <Section
          title={name || t('yourId')}
          icon={status === 'verified' ? 'verified-user' : 'badge'}
          action={<StatusPill status={status} />}
        >
          <VerificationStatus verification={verification} />
        </Section>
      )}
      {open && (
        <Card>
          <Row
            title={name || t('nameMissing')}
            detail={name && t('nameToMatch')}
            icon="person-outline"
            right={<Button small needsServer variant="text" label={t(name ? 'changeName' : 'addName')} onPress={() => setNaming(true)} />}
          />
          <Divider />
          <Row icon="badge" title={t('needed')} detail={t('neededHint')} />
          <AttachmentPicker uploads={uploads} label={t('yourId')} />
        </Card>
      )}
      <Card>
        <Row icon="lock-outline" title={t('seenBy')} detail={t('seenByHint')} />
        <Row icon="auto-delete" title={t('erased')} detail={t('erasedHint', { days: REVIEW_RETENTION_DAYS })} />
      </Card>
      {naming && <NameDialog onClose={() => setNaming(false)} />}
    </Screen>
  )
}

export default IdentityVerificationScreen
