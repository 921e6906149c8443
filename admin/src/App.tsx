import { useEffect } from 'react'
import { Button, Snackbar } from '@mui/material'
import { Navigate, Route, Routes } from 'react-router'
import { userApi } from '@slr/contract'
import { Doorway } from '@/components/Doorway'
import { ConsoleBar } from '@/components/ConsoleBar'
import { Waiting } from '@/components/Waiting'
import { useRead } from '@/hooks/useApi'
import { useSignOut } from '@/hooks/useSignOut'
import { useLanguage, useTexts } from '@/hooks/useTexts'
import { shellTexts } from '@/lang/shell'
import { StaffEntrance } from '@/pages/StaffEntrance'
import { sections } from '@/sections'
import { useNotice } from '@/stores/notice'
import { useSession } from '@/stores/session'

const ROLE_CHECK_MS = 30_000

const Console = () => {
  const t = useTexts(shellTexts)
  const me = useRead(userApi.me, {}, ROLE_CHECK_MS)
  const notice = useNotice()
  const signOut = useSignOut()

  if (!me.data) {
    return <Waiting query={me} />
  }
  if (!me.data.reviewer) {
    return (
      <Doorway title={t('notReviewer')} help={t('notReviewerHelp', { email: me.data.email ?? '' })} onSubmit={signOut}>
        <Button type="submit" variant="outlined">{t('signOut')}</Button>
      </Doorway>
    )
  }
  return (
    <>
      <ConsoleBar sections={sections} user={me.data} />
      <main>
        <Routes>
          {sections.map(({ path, element }) => <Route key={path} path={path} element={element} />)}
          <Route path="*" element={<Navigate to="/queue" replace />} />
        </Routes>
      </main>
      <Snackbar
        key={notice.text}
        open={notice.open}
        message={notice.text}
        autoHideDuration={4000}
        onClose={() => useNotice.setState({ open: false })}
      />
    </>
  )
}

export const App = () => {
  const language = useLanguage()
  const userId = useSession((state) => state.session?.user.id)

  useEffect(() => {
    document.documentElement.lang = language
    document.title = shellTexts(language, 'console')
  }, [language])

  return userId ? <Console key={userId} /> : <StaffEntrance />
}
