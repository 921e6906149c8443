import { useState } from 'react'
import { Button, TextField } from '@mui/material'
import { useNavigate, useSearchParams } from 'react-router'
import { authApi, type Session } from '@slr/contract'
import { Doorway } from '@/components/Doorway'
import { useWrite } from '@/hooks/useApi'
import { useTexts } from '@/hooks/useTexts'
import { shellTexts } from '@/lang/shell'
import { useSession } from '@/stores/session'

/** Signs in by mailed link or code. A link's token is spent by a click, never by loading the page. */
export const StaffEntrance = () => {
  const t = useTexts(shellTexts)
  const navigate = useNavigate()
  const [params, setParams] = useSearchParams()
  const token = params.get('token')
  const [email, setEmail] = useState('')
  const [code, setCode] = useState('')
  const sendLink = useWrite(authApi.sendLink)
  const verifyLink = useWrite(authApi.verifyLink)
  const verifyCode = useWrite(authApi.verifyCode)

  const onSuccess = (session: Session) => {
    useSession.setState({ session })
    if (token) {
      navigate('/', { replace: true })
    }
  }

  if (token) {
    return (
      <Doorway
        title={t('console')}
        help={t('finishSignIn')}
        error={verifyLink.error}
        onSubmit={() => verifyLink.mutate({ body: { token } }, { onSuccess })}
      >
        <Button type="submit" variant="contained" loading={verifyLink.isPending}>
          {t('signIn')}
        </Button>
        {verifyLink.error && <Button onClick={() => setParams({})}>{t('startAgain')}</Button>}
      </Doorway>
    )
  }
  if (sendLink.isSuccess) {
    const verify = () => verifyCode.mutate({ body: { email, code } }, { onSuccess })
    return (
      <Doorway key="code" title={t('console')} help={t('linkSent', { email })} error={verifyCode.error} onSubmit={verify}>
        <TextField
          label={t('code')}
          value={code}
          onChange={(event) => setCode(event.target.value)}
          autoComplete="one-time-code"
          autoFocus
          required
        />
        <Button type="submit" variant="contained" loading={verifyCode.isPending}>
          {t('signIn')}
        </Button>
        <Button onClick={sendLink.reset}>{t('startAgain')}</Button>
      </Doorway>
    )
  }
  return (
    <Doorway
      title={t('console')}
      help={t('signInHelp')}
      error={sendLink.error}
      onSubmit={() => sendLink.mutate({ body: { email, target: 'admin' } })}
    >
      <TextField
        label={t('email')}
        type="email"
        value={email}
        onChange={(event) => setEmail(event.target.value)}
        autoComplete="email"
        autoFocus
        required
      />
      <Button type="submit" variant="contained" loading={sendLink.isPending}>
        {t('sendLink')}
      </Button>
    </Doorway>
  )
}
