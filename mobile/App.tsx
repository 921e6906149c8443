import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { CrashBoundary } from '@/components/shell/Broken'
import { Providers } from '@/components/shell/Providers'
import { Gate } from '@/navigation/Gate'
import { launch } from '@/stores/launch'

export const App = () => {
  const [ready, setReady] = useState(false)

  useEffect(() => {
    // Icons draw when their font arrives; nothing waits for it.
    MaterialIcons.loadFont().catch(() => {})
    void launch().finally(() => setReady(true))
  }, [])

  return ready && (
    <Providers>
      <StatusBar style="light" />
      <CrashBoundary>
        <Gate />
      </CrashBoundary>
    </Providers>
  )
}
