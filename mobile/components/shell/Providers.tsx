import { QueryClientProvider } from '@tanstack/react-query'
import type { PropsWithChildren } from 'react'
import { PaperProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { queryClient } from '@/stores/queries'
import { LookContext, useDeviceLook } from '@/theme'
import { Question } from './Question'
import { Root } from './Root'
import { TapShield } from './TapShield'
import { Toasts } from './Toasts'

/** What every screen stands on: safe areas, the look, the cache, Paper, questions and toasts. */
export const Providers = ({ children }: PropsWithChildren) => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <LookContext value={useDeviceLook()}>
      <QueryClientProvider client={queryClient}>
        <Root topmost={<><Toasts /><TapShield /></>}>
          <PaperProvider>
            {children}
            <Question />
          </PaperProvider>
        </Root>
      </QueryClientProvider>
    </LookContext>
  </SafeAreaProvider>
)
