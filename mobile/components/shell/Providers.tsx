import { QueryClientProvider } from '@tanstack/react-query'
import { useMemo, type PropsWithChildren } from 'react'
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { queryClient } from '@/stores/queries'
import { useTheme } from '@/theme'
import { Question } from './Question'
import { Root } from './Root'
import { Toasts } from './Toasts'

/** What every screen stands on: safe areas, the cache, Paper, questions and toasts. */
export const Providers = ({ children }: PropsWithChildren) => {
  const { dark, colors } = useTheme()
  const paperTheme = useMemo(() => {
    const base = dark ? MD3DarkTheme : MD3LightTheme
    return { ...base, colors: { ...base.colors, primary: colors.primary, backdrop: colors.scrim } }
  }, [dark, colors])

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <Root topmost={<Toasts />}>
          <PaperProvider theme={paperTheme}>
            {children}
            <Question />
          </PaperProvider>
        </Root>
      </QueryClientProvider>
    </SafeAreaProvider>
  )
}
